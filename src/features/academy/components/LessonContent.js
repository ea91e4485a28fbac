import { View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { shareDownload } from '../../../files/uploads';
import { openWebPage } from '../../../lib/navigation';
import { showErrorToast } from '../../../ui/overlays/Toast';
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

  function downloadFile(path) {
    const file = lesson.files.find(({ url }) => url === path);
    if (file) shareDownload(sharing, { ...file, path }).catch(showErrorToast);
  }

  /** The server's `lesson.js` posts `{type: 'end'}` and `{type: 'download' | 'link', path}`. */
  function handlePageMessage({ type, path }) {
    if (type === 'download') downloadFile(path);
    if (type === 'link') openWebPage(path);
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
