import { fetchObjectUrl } from './fetchObjectUrl';

/** @type {import('../../src/adapters/context').StartPlayback} */
export function startPlayback({ source, startSeconds, getRate, onProgress, onEnd, onError }) {
  const element = new Audio();
  const controller = new AbortController();
  const { signal } = controller;
  const reportProgress = () =>
    onProgress({ seconds: element.currentTime, isPlaying: !element.paused });
  // A pause or a release rejects the pending `play()`.
  const reportError = (error) => error.name === 'AbortError' || onError();
  const play = () => element.play().catch(reportError);

  for (const type of ['timeupdate', 'playing', 'pause']) {
    element.addEventListener(type, reportProgress, { signal });
  }
  element.addEventListener('ended', onEnd, { signal });
  fetchObjectUrl(source, signal).then((src) => {
    Object.assign(element, { src, currentTime: startSeconds, playbackRate: getRate() });
    play();
  }, reportError);

  return {
    play,
    pause: () => element.pause(),
    setRate: (playbackRate) => Object.assign(element, { playbackRate }),
    seekTo: (currentTime) => Object.assign(element, { currentTime }),
    release() {
      controller.abort();
      element.pause();
      URL.revokeObjectURL(element.src);
    },
  };
}
