import { useMutation } from '@tanstack/react-query';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAdapters } from '../adapters/context';
import { shareDownload } from './uploads';
import { IconCircle } from '../ui/content/Icon';
import { ImageViewer } from '../ui/overlays/ImageViewer';
import { Picture } from '../ui/content/Picture';
import { Text } from '../ui/content/Text';
import { mergeClasses, useColors } from '../ui/theme';
import { showErrorToast } from '../ui/overlays/Toast';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

/** An upload is a photo if it has dimensions; a picked file, if its type says so. */
export function isPhoto({ url, width, mime }) {
  return url ? Boolean(width) : /^image\/(jpeg|png|webp)$/.test(mime);
}

/** Such as `PDF · 1.2 MB`. */
export function describeFile({ name, size }) {
  const extension = /\.(\w{1,5})$/.exec(name)?.[1].toUpperCase();
  const sizeText =
    size < MEGABYTE ? `${Math.ceil(size / KILOBYTE)} KB` : `${(size / MEGABYTE).toFixed(1)} MB`;
  return extension ? `${extension} · ${sizeText}` : sizeText;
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
  return (
    <IconCircle
      icon={/\.zip$/i.test(attachment.name) ? FileArchive : FileText}
      tone="accent"
      size={size}
    />
  );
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
          {attachment.name}
        </Text>
        <Text variant="caption" className={isInverse && 'text-on-inverse-secondary'}>
          {describeFile(attachment)}
        </Text>
      </View>
    </View>
  );
}

/**
 * `openAttachment(upload)` shows a photo in full screen, and downloads any other file into the
 * system's share sheet. Render `viewer` once.
 */
export function useAttachmentViewer() {
  const { sharing } = useAdapters();
  const [photo, setPhoto] = useState(null);
  const {
    mutate: shareFile,
    isPending,
    variables,
  } = useMutation({
    mutationFn: ({ url, name, mime }) => shareDownload(sharing, { path: url, name, mime }),
    onError: showErrorToast,
  });

  const openAttachment = useCallback(
    (upload) => {
      if (isPhoto(upload)) setPhoto(upload);
      else if (!isPending) shareFile(upload);
    },
    [isPending, shareFile],
  );

  const viewer = (
    <ImageViewer
      visible={photo !== null}
      url={photo?.url}
      label={photo?.name}
      isSharing={isPending}
      onShare={() => shareFile(photo)}
      onClose={() => setPhoto(null)}
    />
  );
  return { openAttachment, viewer, downloadingId: isPending ? variables.id : null };
}
