import { useIsFocused } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';

import { useAdapters } from '../../../../adapters/context';
import { usePermissionErrorHandler } from '../../../../files/usePermissionErrorHandler';
import { subscribeToInterruptions } from '../../../../files/voicePlayback';
import { Waveform } from '../../../../files/Waveform';
import { formatDuration } from '../../../../lib/dates';
import { Text } from '../../../../ui/content/Text';
import { IconButton } from '../../../../ui/controls/Button';
import { useUnsavedChangesGuard } from '../../../../ui/forms/useUnsavedChangesGuard';
import { showToast } from '../../../../ui/overlays/Toast';

const MIN_SECONDS = 1;
const MAX_SECONDS = 300;
const LIVE_BAR_COUNT = 18;
const PREVIEW_BAR_COUNT = 32;

/** Stands in for the server's waveform until the recording is uploaded. */
function sampleLevels(levels) {
  return Array.from(
    { length: PREVIEW_BAR_COUNT },
    (_, index) => levels[Math.floor((index * levels.length) / PREVIEW_BAR_COUNT)],
  );
}

/** Records while mounted. `onKeep` gets the file to listen to first, and `onSend` one to send. */
export function RecordingBar({ onKeep, onSend, onClose }) {
  const { t } = useTranslation('chat');
  const { Recorder } = useAdapters().audio;
  const isFocused = useIsFocused();
  const recorderRef = useRef(null);
  const isFinishingRef = useRef(false);
  const [{ seconds, levels }, setProgress] = useState({ seconds: 0, levels: [] });
  const isLongEnough = seconds >= MIN_SECONDS;
  const handleError = usePermissionErrorHandler({
    title: t('recording.deniedTitle'),
    message: t('recording.deniedMessage'),
  });
  useUnsavedChangesGuard(isLongEnough);

  function abortRecording(error) {
    onClose();
    handleError(error);
  }

  async function finishRecording(onFile) {
    if (isFinishingRef.current) return;
    isFinishingRef.current = true;
    try {
      const file = await recorderRef.current.stop();
      onFile({ ...file, durationSeconds: seconds, waveform: sampleLevels(levels) });
      onClose();
    } catch (error) {
      abortRecording(error);
    }
  }

  function trackProgress(progress) {
    if (isFinishingRef.current) return;
    setProgress({
      seconds: progress.seconds,
      levels: [...levels, Math.round(progress.level * 100)],
    });
    if (seconds < MAX_SECONDS) return;
    finishRecording(onKeep);
    showToast(t('recording.limitReached'));
  }

  // Out of sight, the microphone must not stay on. A permission prompt also leaves the foreground.
  const interruptRecording = useEffectEvent(
    () => levels.length > 0 && (isLongEnough ? finishRecording(onKeep) : onClose()),
  );
  useEffect(() => {
    if (!isFocused) interruptRecording();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && interruptRecording(),
    );
    return () => subscription.remove();
  }, [isFocused]);
  useEffect(() => subscribeToInterruptions(() => interruptRecording()), []);

  return (
    <View className="flex-row items-center gap-2">
      <Recorder ref={recorderRef} onProgress={trackProgress} onError={abortRecording} />
      <IconButton icon={Trash} label={t('recording.cancel')} onPress={onClose} />
      <View className="flex-1 flex-row items-center gap-2 rounded-full bg-surface px-3.5">
        <View className="h-2.5 w-2.5 rounded-full bg-danger" />
        <Text
          role="timer"
          aria-label={t('recording.elapsed', { time: formatDuration(seconds) })}
          isTabular
          maxFontSizeMultiplier={1.3}
          className="font-semibold"
        >
          {formatDuration(seconds)}
        </Text>
        <View className="flex-1">
          <Waveform
            levels={[...Array(LIVE_BAR_COUNT).fill(0), ...levels.slice(-LIVE_BAR_COUNT)].slice(
              -LIVE_BAR_COUNT,
            )}
            playedRatio={1}
          />
        </View>
      </View>
      <IconButton
        icon={CircleStop}
        label={t('recording.stop')}
        disabled={!isLongEnough}
        onPress={() => finishRecording(onKeep)}
      />
      <IconButton
        isWrite
        variant="primary"
        icon={ArrowUp}
        label={t('composer.send')}
        disabled={!isLongEnough}
        onPress={() => finishRecording(onSend)}
      />
    </View>
  );
}
