import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { useStableCallback } from '../../lib/useStableCallback';
import { PermissionDeniedError } from '../errors';
import { setAudioMode } from './audio';
import { buildPickedFile } from './pickers';

// AAC in MP4, which both platforms play. Five minutes take 1.8 MB.
const OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};
const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;

function readProgress(recorder) {
  const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
  const level = Math.min(Math.max(1 - metering / SILENCE_DECIBELS, 0), 1);
  return { seconds: durationMillis / 1000, level };
}

/**
 * Records from mount until `ref.stop()`, which resolves to the PickedFile, or until unmount.
 * `onProgress` gets `{seconds, level}`, with `level` from 0 to 1.
 */
export function DeviceAudioRecorder({ ref, onProgress, onError }) {
  const reportError = useStableCallback(onError);
  const recorder = useAudioRecorder(OPTIONS, ({ hasError, error }) => {
    if (hasError) reportError(new Error(`Recording failed: error=${error}`));
  });
  const reportProgress = useEffectEvent(() => onProgress(readProgress(recorder)));
  // The screen lock would send the app to the background, which pauses the recorder.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useImperativeHandle(ref, () => ({
    async stop() {
      const { uri } = recorder;
      await recorder.stop();
      return buildPickedFile(uri, { name: 'voice.m4a', mime: 'audio/mp4' });
    },
  }));

  useEffect(() => {
    let isMounted = true;
    let timer;
    // The recorder is released on unmount, and then throws on every call.
    async function startRecording() {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) throw new PermissionDeniedError('microphone');
      if (isMounted) await setAudioMode({ allowsRecording: true });
      if (isMounted) await recorder.prepareToRecordAsync();
      if (!isMounted) return;
      recorder.record();
      timer = setInterval(() => reportProgress(), PROGRESS_INTERVAL_MS);
    }
    startRecording().catch((error) => isMounted && reportError(error));
    return () => {
      isMounted = false;
      clearInterval(timer);
      // A failure leaves the recording mode on, until the next playback sets its own.
      setAudioMode({ allowsRecording: false }).catch(console.warn);
    };
  }, [recorder, reportError]);

  return null;
}
