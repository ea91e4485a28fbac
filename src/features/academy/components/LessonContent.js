import { View } from 'react-native';

import { WebPage } from '../../web/components/WebPage';
import { useLessonCompletion } from '../useLessonCompletion';
import { LessonFooter } from './LessonFooter';
import { LessonVideo } from './LessonVideo';

export function LessonContent({ lesson }) {
  const completion = useLessonCompletion(lesson);

  /** The server's `lesson.js` posts `{type: 'end'}`. */
  function handlePageMessage({ type }) {
    if (type === 'end' && lesson.kind === 'text') completion.reportEnd();
  }

  return (
    <>
      {lesson.videoUrl ? (
        <LessonVideo key={lesson.videoUrl} lesson={lesson} onEnd={completion.reportEnd} />
      ) : null}
      <View className="flex-1 overflow-hidden">
        <WebPage path={`/lessons/${lesson.id}/page`} onMessage={handlePageMessage} />
      </View>
      <LessonFooter lesson={lesson} completion={completion} />
    </>
  );
}
