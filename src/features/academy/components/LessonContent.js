import { View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { shareDownload } from '../../../api/uploads';
import { showErrorToast } from '../../../ui/Toast';
import { WebPage } from '../../web/components/WebPage';
import { useCompleteLesson } from '../api';
import { LessonFooter } from './LessonFooter';
import { LessonVideo } from './LessonVideo';

export function LessonContent({ lesson }) {
  const { sharing, system } = useAdapters();
  const completion = useCompleteLesson(lesson.id);

  function completeLesson() {
    if (lesson.isCompleted || completion.isPending) return;
    completion.mutate(undefined, { onSuccess: () => system.playHaptic() });
  }

  function downloadFile(url) {
    const file = lesson.files.find((candidate) => candidate.url === url);
    if (file) shareDownload(sharing, { ...file, path: url }).catch(showErrorToast);
  }

  /** The page's script, `lesson.js`, posts `{type: 'end'}` and `{type: 'download', url}`. */
  function handlePageMessage(text) {
    const { type, url } = JSON.parse(text);
    if (type === 'download') downloadFile(url);
    if (type === 'end' && lesson.kind === 'text') completeLesson();
  }

  return (
    <>
      {lesson.videoUrl ? (
        <LessonVideo key={lesson.videoUrl} lesson={lesson} onEnd={completeLesson} />
      ) : null}
      <View className="flex-1 overflow-hidden">
        <WebPage path={`/lessons/${lesson.id}/page`} onMessage={handlePageMessage} />
      </View>
      <LessonFooter lesson={lesson} completion={completion} onComplete={completeLesson} />
    </>
  );
}
