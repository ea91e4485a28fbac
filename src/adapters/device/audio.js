import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

const STATUS_INTERVAL_MS = 200;

/** iOS resets every option that a call omits. */
export function setAudioMode({ allowsRecording }) {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** @type {import('../context').StartPlayback} */
export function startPlayback({ source, startSeconds, getRate, onProgress, onEnd, onError }) {
  const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
  let state = 'loading';

  // Without tolerances, iOS seeks to wherever is quickest.
  const seekTo = (seconds) => player.seekTo(seconds, 0, 0);

  async function startLoadedPlayer() {
    state = 'starting';
    await Promise.all([setAudioMode({ allowsRecording: false }), seekTo(startSeconds)]);
    if (state === 'released') return;
    player.setPlaybackRate(getRate());
    player.play();
    state = 'started';
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError();
    else if (status.didJustFinish) onEnd();
    else if (state === 'loading' && status.isLoaded) {
      startLoadedPlayer().catch(() => state !== 'released' && onError());
    } else if (state === 'started') {
      // iOS reports a buffering player as not playing.
      const isPlaying =
        status.playing || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate';
      onProgress({ seconds: status.currentTime, isPlaying });
    }
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    setRate: (rate) => player.setPlaybackRate(rate),
    seekTo,
    release() {
      state = 'released';
      subscription.remove();
      // Android returns the audio focus only on a pause. On iOS, a pause deactivates the session
      // 100 ms later, which would end a recording that has just begun.
      if (Platform.OS === 'android') player.pause();
      player.remove();
      player.release();
    },
  };
}
