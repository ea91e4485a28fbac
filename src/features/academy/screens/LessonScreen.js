import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useLinkTitle } from '../../../ui/controls/recordLinks';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useLesson } from '../api';
import { LessonContent } from '../components/LessonContent';

export function LessonScreen() {
  const { t } = useTranslation('academy');
  const query = useLesson(useLocalSearchParams().id);
  const linkTitle = useLinkTitle();
  const { number, course } = query.data ?? {};
  return (
    <Screen>
      <ScreenHeader
        hasBack
        overline={course ? t('lessonNumber', { number, total: course.lessonIds.length }) : null}
        title={course?.title ?? linkTitle ?? t('lesson')}
      />
      <QueryView query={query}>
        {(lesson) => <LessonContent key={lesson.id} lesson={lesson} />}
      </QueryView>
    </Screen>
  );
}
