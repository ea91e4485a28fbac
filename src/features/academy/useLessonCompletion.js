import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../../adapters/context';
import { useIsOnline } from '../../api/useIsOnline';
import { useAction } from '../../ui/controls/useAction';
import { completeLesson } from './api';

/** The action that completes `lesson`. After `reportEnd()` it runs as soon as the phone is online. */
export function useLessonCompletion(lesson) {
  const { system } = useAdapters();
  const isOnline = useIsOnline();
  const [hasEnded, setHasEnded] = useState(false);
  const action = useAction(
    async () => {
      await completeLesson(lesson.id);
      system.playHaptic();
    },
    { onError: null },
  );

  const runAction = useEffectEvent(() => action.run());
  const isDue = hasEnded && isOnline && !lesson.isCompleted;
  useEffect(() => {
    if (isDue) runAction();
  }, [isDue]);

  return { ...action, reportEnd: () => setHasEnded(true) };
}
