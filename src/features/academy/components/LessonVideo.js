import { useIsFocused } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { buildMediaSource } from '../../../api/client';
import { invalidateAfter } from '../../../api/queryClient';
import { Button } from '../../../ui/controls/Button';
import { Icon } from '../../../ui/content/Icon';
import { Text } from '../../../ui/content/Text';
import { savePosition } from '../api';
import { createPositionTracker } from '../playback';

const FRAME_STYLE = { aspectRatio: 16 / 9 };

export function LessonVideo({ lesson, onEnd }) {
  const { t } = useTranslation('academy');
  const { VideoPlayer } = useAdapters();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const [tracker] = useState(() =>
    createPositionTracker(lesson.positionSeconds, (seconds) => savePosition(lesson.id, seconds)),
  );

  useEffect(
    () => () => void tracker.flush().then(() => invalidateAfter('lessonProgress')),
    [tracker],
  );

  function savePausedPosition(playback) {
    tracker.updatePosition(playback);
    tracker.flush();
  }

  if (hasFailed) {
    return (
      <View className="mx-4 mb-2 items-center gap-3 rounded-card bg-surface p-6">
        <Icon icon={CloudAlert} size={28} color="secondary" />
        <Text role="alert" className="text-center">
          {t('videoError')}
        </Text>
        <Button
          title={t('actions.retry')}
          variant="secondary"
          className="px-8"
          onPress={() => setHasFailed(false)}
        />
      </View>
    );
  }
  return (
    <View className="mb-2 bg-media" style={FRAME_STYLE}>
      <VideoPlayer
        source={buildMediaSource(lesson.videoUrl)}
        label={lesson.title}
        startSeconds={tracker.getSeconds()}
        isActive={isFocused}
        onProgress={tracker.updatePosition}
        onPause={savePausedPosition}
        onEnd={onEnd}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}
