import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useCourses } from '../api';
import { ContinueCard } from '../components/ContinueCard';
import { CourseRow } from '../components/CourseRow';
import { CourseSkeleton } from '../components/CourseSkeleton';

export function AcademyScreen() {
  const { t } = useTranslation('academy');
  const query = useCourses();
  const { courseCount, currentCourse } = query.data ?? {};
  return (
    <Screen>
      <ScreenHeader
        hasBack
        overline={courseCount ? t('courseCount', { count: courseCount }) : null}
        title={t('modules.academy')}
      />
      <PagedList
        query={query}
        header={currentCourse?.currentLesson ? <ContinueCard course={currentCourse} /> : null}
        getSection={() => ({ title: t('yourCourses') })}
        renderItem={(course) => <CourseRow course={course} />}
        skeleton={<CourseSkeleton />}
        empty={
          <EmptyState icon={GraduationCap} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}
