import { useState } from 'react';

import { useAdapters } from '../adapters/context';
import { useStableCallback } from '../lib/useStableCallback';
import { useAction } from '../ui/controls/useAction';
import { ImageViewer } from '../ui/overlays/ImageViewer';
import { isPhoto, isVideo, isVoice } from './attachments';
import { openDownload, shareDownload } from './uploads';
import { VideoViewer } from './VideoViewer';
import { interruptAudio } from './voicePlayback';
import { VoiceSheet } from './VoiceSheet';

/** An action whose `run(upload)` downloads the file into the system's share sheet. */
export function useShareAttachment() {
  const { sharing } = useAdapters();
  return useAction(({ url, name, mime }) => shareDownload(sharing, { path: url, name, mime }));
}

/**
 * `openAttachment(upload, photos)` shows a photo, video or voice message, and opens any other file
 * in another app. A photo can be swiped to the other `photos`. Render `viewer` once.
 */
export function useAttachmentViewer() {
  const { sharing } = useAdapters();
  const [gallery, setGallery] = useState(null);
  const [video, setVideo] = useState(null);
  const [voice, setVoice] = useState(null);
  const shareAction = useShareAttachment();
  const openAction = useAction(({ url, name, mime }) =>
    openDownload(sharing, { path: url, name, mime }),
  );
  const openAttachment = useStableCallback((upload, photos = [upload]) => {
    if (isVideo(upload)) interruptAudio();
    if (isPhoto(upload)) setGallery({ photos, initialIndex: photos.indexOf(upload) });
    else if (isVideo(upload)) setVideo(upload);
    else if (isVoice(upload)) setVoice(upload);
    else openAction.run(upload);
  });
  const viewer = (
    <>
      <ImageViewer
        visible={gallery !== null}
        images={gallery?.photos.map(({ url, name }) => ({ url, label: name }))}
        initialIndex={gallery?.initialIndex}
        isSharing={shareAction.isRunning}
        onShare={(index) => shareAction.run(gallery.photos[index])}
        onClose={() => setGallery(null)}
      />
      <VideoViewer
        video={video}
        isSharing={shareAction.isRunning}
        onShare={() => shareAction.run(video)}
        onOpenElsewhere={openAction.run}
        onClose={() => setVideo(null)}
      />
      <VoiceSheet voice={voice} onClose={() => setVoice(null)} />
    </>
  );
  return { openAttachment, viewer, downloadingId: openAction.runningArgument?.id ?? null };
}
