const SAVE_INTERVAL_SECONDS = 10;
const END_TOLERANCE_SECONDS = 1;

/**
 * Tracks where a video resumes, and calls `save(seconds)` for one position at a time, in order.
 * A failed save is repeated by the next `flush`.
 */
export function createPositionTracker(initialSeconds, save) {
  let currentSeconds = initialSeconds;
  let attemptedSeconds = initialSeconds;
  let savedSeconds = initialSeconds;
  let queue = Promise.resolve();

  async function saveIfChanged() {
    const seconds = currentSeconds;
    if (seconds === savedSeconds) return;
    await save(seconds);
    savedSeconds = seconds;
  }

  function flush() {
    attemptedSeconds = currentSeconds;
    // Playback is not interrupted for a failed save.
    queue = queue.then(saveIfChanged).catch(() => null);
    return queue;
  }

  /** A video that has played to its end resumes from the start. */
  function updatePosition({ seconds, duration }) {
    const isAtEnd = duration > 0 && seconds >= duration - END_TOLERANCE_SECONDS;
    currentSeconds = isAtEnd ? 0 : Math.floor(seconds);
    if (Math.abs(currentSeconds - attemptedSeconds) >= SAVE_INTERVAL_SECONDS) flush();
  }

  return { flush, updatePosition, getSeconds: () => currentSeconds };
}
