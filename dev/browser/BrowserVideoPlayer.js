import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { fetchObjectUrl } from './fetchObjectUrl';

function readPlayback({ target }) {
  return { seconds: target.currentTime, duration: target.duration };
}

export function BrowserVideoPlayer({
  source,
  label,
  startSeconds,
  isActive,
  onProgress,
  onPause,
  onEnd,
  onError,
}) {
  const videoRef = useRef(null);
  const [objectUrl, setObjectUrl] = useState();

  const loadVideo = useEffectEvent((signal) =>
    fetchObjectUrl(source, signal).then(setObjectUrl, () => signal.aborted || onError()),
  );

  useEffect(() => {
    const controller = new AbortController();
    loadVideo(controller.signal);
    return () => controller.abort();
  }, []);

  useEffect(() => () => URL.revokeObjectURL(objectUrl), [objectUrl]);

  useEffect(() => {
    if (!isActive) videoRef.current.pause();
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      src={objectUrl}
      aria-label={label}
      autoPlay
      controls
      onLoadedMetadata={({ target }) => (target.currentTime = startSeconds)}
      onTimeUpdate={(event) => onProgress(readPlayback(event))}
      onPause={(event) => onPause(readPlayback(event))}
      onEnded={onEnd}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
