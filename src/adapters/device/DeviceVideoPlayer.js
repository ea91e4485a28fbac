import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

const PROGRESS_INTERVAL_SECONDS = 1;
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' };

/**
 * Plays `source` from `startSeconds` on mount, and pauses when `isActive` turns false.
 * `onProgress` and `onPause` get `{seconds, duration}`.
 */
export function DeviceVideoPlayer({
  source,
  label,
  startSeconds,
  isActive,
  onProgress,
  onPause,
  onEnd,
  onError,
}) {
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
    // Android's default is false, which raises the voice at a higher speed.
    newPlayer.preservesPitch = true;
    newPlayer.currentTime = startSeconds;
    newPlayer.play();
  });

  // Until the video has loaded, the player reports position 0 instead of `startSeconds`.
  function reportPosition(handler, seconds) {
    const { duration, status } = player;
    if (duration > 0 && status !== 'loading' && status !== 'error') handler({ seconds, duration });
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    reportPosition(onProgress, currentTime),
  );
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (!isPlaying) reportPosition(onPause, player.currentTime);
  });
  useEventListener(player, 'playToEnd', () => onEnd());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());

  useEffect(() => {
    if (!isActive) player.pause();
  }, [isActive, player]);

  return (
    <VideoView
      player={player}
      aria-label={label}
      nativeControls
      contentFit="contain"
      fullscreenOptions={FULLSCREEN_OPTIONS}
      style={{ flex: 1 }}
    />
  );
}
