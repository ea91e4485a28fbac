import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AttachmentSummary, isPhoto } from '../../../../files/Attachment';
import { Picture } from '../../../../ui/content/Picture';
import { mergeClasses } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/Touchable';
import { useRoom } from './RoomContext';

const PHOTO_WIDTH_RATIO = 0.57;
const MAX_PHOTO_WIDTH = 300;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

export function usePhotoWidth() {
  return Math.min(Math.round(useWindowDimensions().width * PHOTO_WIDTH_RATIO), MAX_PHOTO_WIDTH);
}

export function BubbleAttachment({ attachment, isInverse, insetClassName, onLongPress }) {
  const { t } = useTranslation('chat');
  const { openAttachment, downloadingId } = useRoom();
  const width = usePhotoWidth();
  const pressProps = { onPress: () => attachment.url && openAttachment(attachment), onLongPress };

  if (isPhoto(attachment)) {
    const aspectRatio = attachment.width ? attachment.width / attachment.height : 1;
    const height = width / Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    const imageProps = attachment.localUri
      ? { source: { uri: attachment.localUri } }
      : { url: attachment.url };
    return (
      <Touchable aria-label={t('message.openPhoto')} {...pressProps}>
        <Picture {...imageProps} className="rounded-field" style={{ width, height }} />
      </Touchable>
    );
  }
  return (
    <Touchable
      className={mergeClasses('mx-2 mt-1 rounded-xl py-2 pl-2 pr-3', insetClassName)}
      {...pressProps}
    >
      <AttachmentSummary
        attachment={attachment}
        isInverse={isInverse}
        isLoading={Boolean(downloadingId) && downloadingId === attachment.id}
      />
    </Touchable>
  );
}
