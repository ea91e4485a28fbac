import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/controls/Button';
import { buildLinkProps, useLinkTitle } from '../../../ui/controls/recordLinks';
import { PagedList } from '../../../ui/layout/PagedList';
import { Footer, Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useCourse } from '../api';
import { CourseOverview } from '../components/CourseOverview';
import { CourseSkeleton } from '../components/CourseSkeleton';
import { LessonRow } from '../components/LessonRow';

export function CourseScreen() {
  const { t } = useTranslation('academy');
  const query = useCourse(useLocalSearchParams().id);
  // A course that was unpublished or deleted must not stay on screen from the cache.
  const course = query.error?.code === 'not_found' ? undefined : query.data;
  const linkTitle = useLinkTitle();
  const currentLessonId = course?.currentLesson?.id;
  return (
    <Screen>
      <ScreenHeader
        hasBack
        overline={t('modules.academy')}
        title={course?.title ?? linkTitle ?? t('course')}
      />
      <PagedList
        query={{ ...query, data: course }}
        items={course?.lessons}
        header={course ? <CourseOverview course={course} /> : null}
        getSection={() => ({ title: t('lessons') })}
        renderItem={(lesson) => (
          <LessonRow
            lesson={lesson}
            courseTitle={course.title}
            isCurrent={lesson.id === currentLessonId}
          />
        )}
        skeleton={<CourseSkeleton />}
      />
      {currentLessonId ? (
        <Footer>
          <Button
            title={t(course.isStarted ? 'continue' : 'start')}
            className="flex-1"
            {...buildLinkProps('lesson', currentLessonId, course.title)}
          />
        </Footer>
      ) : null}
    </Screen>
  );
}
