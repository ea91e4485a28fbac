import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import { ActivityIndicator, View } from 'react-native';

import { IconCircle } from '../ui/content/Icon';
import { Picture } from '../ui/content/Picture';
import { Text } from '../ui/content/Text';
import { mergeClasses, useColors } from '../ui/theme';
import { describeFile, getAttachmentName, isPhoto, isVideo, isVoice } from './attachments';
import { VideoThumbnail } from './VideoThumbnail';

function selectFileIcon(attachment) {
  if (isVoice(attachment)) return Mic;
  return /\.zip$/i.test(attachment.name) ? FileArchive : FileText;
}

/** The thumbnail of a photo or video, or a file's icon, for an upload or a picked file. */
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
  if (isVideo(attachment))
    return <VideoThumbnail url={attachment.url} size={size} buttonSize={size * 0.6} />;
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
