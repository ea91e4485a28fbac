import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAdapters } from '../adapters/context';
import { i18n } from '../i18n/i18n';
import { formatDuration } from '../lib/dates';
import { useStableCallback } from '../lib/useStableCallback';
import { useAction } from '../ui/controls/useAction';
import { IconCircle } from '../ui/content/Icon';
import { ImageViewer } from '../ui/overlays/ImageViewer';
import { Picture } from '../ui/content/Picture';
import { Text } from '../ui/content/Text';
import { mergeClasses, useColors } from '../ui/theme';
import { openDownload, shareDownload } from './uploads';
import { VideoViewer } from './VideoViewer';
import { interruptAudio } from './voicePlayback';
import { VoiceSheet } from './VoiceSheet';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

/** An upload is a photo if it has dimensions; a picked file, if its MIME type is an image's. */
export function isPhoto({ url, width, mime }) {
  return url ? Boolean(width) : /^image\/(jpeg|png|webp)$/.test(mime);
}

export function isVideo({ mime }) {
  return mime.startsWith('video/');
}

export function isVoice({ waveform }) {
  return Boolean(waveform);
}

function selectFileIcon(attachment) {
  if (isVideo(attachment)) return Play;
  if (isVoice(attachment)) return Mic;
  return /\.zip$/i.test(attachment.name) ? FileArchive : FileText;
}

export function getAttachmentName(attachment) {
  return isVoice(attachment) ? i18n.t('voice.title') : attachment.name;
}

/** Format the duration or extension, and the size, such as `PDF · 1.2 MB`. */
export function describeFile({ name, size, durationSeconds }) {
  const detail = durationSeconds
    ? formatDuration(durationSeconds)
    : /\.(\w{1,5})$/.exec(name)?.[1].toUpperCase();
  const sizeText =
    size < MEGABYTE ? `${Math.ceil(size / KILOBYTE)} KB` : `${(size / MEGABYTE).toFixed(1)} MB`;
  return detail ? `${detail} · ${sizeText}` : sizeText;
}

/** A photo's thumbnail or a file's icon, for an upload or a picked file. */
export function AttachmentThumbnail({ attachment, size = 40, isLoading }) {
  const colors = useColors();
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-hidden
        color={colors['accent-text']}
        style={{ width: size, height: size }}
      />
    );
  }
  if (isPhoto(attachment))
    return <Picture url={attachment.url} source={{ uri: attachment.uri }} size={size} />;
  return <IconCircle icon={selectFileIcon(attachment)} tone="accent" size={size} />;
}

export function AttachmentSummary({ attachment, thumbnailSize, isLoading, isInverse, className }) {
  return (
    <View className={mergeClasses('flex-row items-center gap-2.5', className)}>
      <AttachmentThumbnail attachment={attachment} size={thumbnailSize} isLoading={isLoading} />
      <View className="shrink">
        <Text
          numberOfLines={2}
          className={mergeClasses('font-semibold', isInverse && 'text-on-inverse')}
        >
          {getAttachmentName(attachment)}
        </Text>
        <Text variant="caption" className={isInverse && 'text-on-inverse-secondary'}>
          {describeFile(attachment)}
        </Text>
      </View>
    </View>
  );
}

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
