// The one voice message that is playing or paused. `key` identifies it.
import { create } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { ApiError } from '../api/ApiError';
import { buildMediaSource } from '../api/client';
import { i18n } from '../i18n/i18n';
import { showErrorToast } from '../ui/overlays/Toast';

const RATES = [1, 1.5, 2];
const IDLE_STATE = { key: null, seconds: 0, isPlaying: false, isLoading: false };

const usePlaybackStore = create(() => ({ ...IDLE_STATE, rate: RATES[0] }));
const interruptionListeners = new Set();
let player = null;

/** @returns {{key: string | null, seconds: number, isPlaying: boolean, isLoading: boolean, rate: number}} */
export function useVoicePlayback(key) {
  return usePlaybackStore(
    useShallow((state) => (state.key === key ? state : { ...IDLE_STATE, rate: state.rate })),
  );
}

/** With a `key`, stop only that message. */
export function stopPlayback(key) {
  if (!player || (key && key !== usePlaybackStore.getState().key)) return;
  player.release();
  player = null;
  usePlaybackStore.setState(IDLE_STATE);
}

/** @returns {() => void} The function that unsubscribes `listener` from `interruptAudio`. */
export function subscribeToInterruptions(listener) {
  interruptionListeners.add(listener);
  return () => interruptionListeners.delete(listener);
}

/** Call this before any playback or recording: on iOS they share one audio session. */
export function interruptAudio() {
  stopPlayback();
  interruptionListeners.forEach((listener) => listener());
}

function startPlayback(audio, { key, attachment: { uri, url } }, seconds) {
  interruptAudio();
  usePlaybackStore.setState({ key, seconds, isLoading: true });
  player = audio.startPlayback({
    source: uri ? { uri } : buildMediaSource(url),
    startSeconds: seconds,
    getRate: () => usePlaybackStore.getState().rate,
    onProgress: (status) => usePlaybackStore.setState({ ...status, isLoading: false }),
    onEnd: () => stopPlayback(key),
    onError() {
      stopPlayback(key);
      showErrorToast(
        new ApiError({ code: 'playback_failed', message: i18n.t('voice.playbackFailed') }),
      );
    },
  });
}

/** `voice` is `{key, attachment}`, and `audio` the adapter. */
export function togglePlayback(audio, voice) {
  const { key, isLoading, isPlaying } = usePlaybackStore.getState();
  if (key !== voice.key) startPlayback(audio, voice, 0);
  else if (isLoading) stopPlayback();
  else if (isPlaying) player.pause();
  else player.play();
}

export function seekPlayback(audio, voice, seconds) {
  const { key, isLoading } = usePlaybackStore.getState();
  if (key !== voice.key || isLoading) {
    startPlayback(audio, voice, seconds);
    return;
  }
  usePlaybackStore.setState({ seconds });
  player.seekTo(seconds);
}

/** The speed also holds for the messages played afterwards. */
export function cyclePlaybackRate() {
  const { rate: currentRate, isLoading } = usePlaybackStore.getState();
  const rate = RATES[(RATES.indexOf(currentRate) + 1) % RATES.length];
  usePlaybackStore.setState({ rate });
  if (!isLoading) player?.setRate(rate);
}
