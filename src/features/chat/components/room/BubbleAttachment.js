import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AttachmentSummary } from '../../../../files/AttachmentSummary';
import { describeFile, isPhoto, isVideo, isVoice } from '../../../../files/attachments';
import { VideoThumbnail } from '../../../../files/VideoThumbnail';
import { Picture } from '../../../../ui/content/Picture';
import { Text } from '../../../../ui/content/Text';
import { mergeClasses } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/Touchable';
import { useRoom } from './RoomContext';

const PHOTO_WIDTH_RATIO = 0.57;
const WIDE_WIDTH_RATIO = 0.66;
const MAX_WIDTH = 300;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;
// An upload has no dimensions for a video, so one frame serves portrait and landscape.
const VIDEO_ASPECT_RATIO = 4 / 3;

/** @returns {number | null} The width of a photo, album, video or voice message, or else null. */
export function useMediaWidth(attachment, isAlbum) {
  const { width } = useWindowDimensions();
  if (!attachment || ![isPhoto, isVideo, isVoice].some((isKind) => isKind(attachment))) return null;
  const ratio = isAlbum || isVoice(attachment) ? WIDE_WIDTH_RATIO : PHOTO_WIDTH_RATIO;
  return Math.min(Math.round(width * ratio), MAX_WIDTH);
}

/** Rows of two, or of three from five photos. The first row takes the remainder. */
function splitIntoRows(messages) {
  const columnCount = messages.length > 4 ? 3 : 2;
  const rows = [];
  for (let end = messages.length; end > 0; end -= columnCount) {
    rows.unshift(messages.slice(Math.max(end - columnCount, 0), end));
  }
  return rows;
}

function getSingleAspectRatio({ width, height }) {
  return Math.min(Math.max(width ? width / height : 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The photos of `messages` as one grid. `onLongPress` gets the message of the photo. */
export function BubblePhotos({ messages, width, onLongPress }) {
  const { t } = useTranslation('chat');
  const { openAttachment } = useRoom();
  const total = messages.length;
  const uploads = messages.map(({ attachment }) => attachment).filter(({ url }) => url);

  function renderPhoto(message, height) {
    const { attachment } = message;
    const number = messages.indexOf(message) + 1;
    return (
      <Touchable
        key={message.clientMessageId}
        aria-label={
          total > 1 ? t('message.openAlbumPhoto', { number, total }) : t('message.openPhoto')
        }
        className="flex-1"
        onPress={() => attachment.url && openAttachment(attachment, uploads)}
        onLongPress={() => onLongPress(message)}
      >
        <Picture
          {...(attachment.localUri
            ? { source: { uri: attachment.localUri } }
            : { url: attachment.url })}
          className="rounded-field"
          style={{ height }}
        />
      </Touchable>
    );
  }

  return (
    <View className="gap-[3px]">
      {splitIntoRows(messages).map((row) => {
        const aspectRatio =
          total === 1 ? getSingleAspectRatio(row[0].attachment) : Math.max(row.length, 1.75);
        return (
          <View key={row[0].clientMessageId} className="flex-row gap-[3px]">
            {row.map((message) => renderPhoto(message, width / aspectRatio))}
          </View>
        );
      })}
    </View>
  );
}

export function BubbleVideo({ attachment, width, onLongPress }) {
  const { t } = useTranslation('chat');
  const { openAttachment } = useRoom();
  const details = describeFile(attachment);
  return (
    <Touchable
      aria-label={t('message.playVideo', { details })}
      onPress={() => attachment.url && openAttachment(attachment)}
      onLongPress={onLongPress}
    >
      <VideoThumbnail
        url={attachment.url}
        buttonSize={48}
        className="rounded-field"
        style={{ height: width / VIDEO_ASPECT_RATIO }}
      />
      <View className="absolute bottom-1.5 left-1.5 rounded-full bg-inverse px-2 py-0.5">
        <Text variant="caption" isTabular maxFontSizeMultiplier={1.3} className="text-on-inverse">
          {details}
        </Text>
      </View>
    </Touchable>
  );
}

export function BubbleFile({ attachment, isInverse, insetClassName, onLongPress }) {
  const { openAttachment, downloadingId } = useRoom();
  return (
    <Touchable
      className={mergeClasses('mx-2 mt-1 rounded-xl py-2 pl-2 pr-3', insetClassName)}
      onPress={() => attachment.url && openAttachment(attachment)}
      onLongPress={onLongPress}
    >
      <AttachmentSummary
        attachment={attachment}
        isInverse={isInverse}
        isLoading={Boolean(downloadingId) && downloadingId === attachment.id}
      />
    </Touchable>
  );
}
