import FolderOpen from 'lucide-react-native/icons/folder-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate, formatRecentTime } from '../../../lib/dates';
import { useSearch, useStoredChoice } from '../../../session/search';
import { AttachmentThumbnail } from '../../../files/AttachmentSummary';
import { describeFile, getAttachmentName, isPhoto } from '../../../files/attachments';
import { useAttachmentViewer } from '../../../files/useAttachmentViewer';
import { IconButton } from '../../../ui/controls/Button';
import { ChipTabs } from '../../../ui/controls/Chip';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row } from '../../../ui/content/Row';
import { SearchField } from '../../../ui/controls/SearchField';
import { Text } from '../../../ui/content/Text';
import { useIsLargeText } from '../../../ui/theme';
import { useMessageSearch } from '../api';
import { getFirstName } from '../formatting';
import { openMessage } from '../navigation';

const FILTERS = ['file', 'photo', 'document'];

function FileRow({ result: { message, channelName }, isLoading, onOpen }) {
  const { t } = useTranslation('chat');
  const isLargeText = useIsLargeText();
  const { attachment, sender } = message;
  const title = (isPhoto(attachment) && message.text) || getAttachmentName(attachment);
  const thumbnail = <AttachmentThumbnail attachment={attachment} size={52} isLoading={isLoading} />;
  return (
    <View className="flex-row items-center pr-3">
      <Row
        leading={isLargeText ? null : thumbnail}
        title={title}
        subtitle={t('files.origin', { name: getFirstName(sender.displayName), channelName })}
        className="flex-1 pr-2"
        onPress={() => onOpen(attachment)}
      >
        <Text variant="caption" numberOfLines={isLargeText ? 2 : 1}>
          {describeFile(attachment)} · {formatRecentTime(message.createdAt)}
        </Text>
        {isLargeText ? <View className="mt-1 self-start">{thumbnail}</View> : null}
      </Row>
      <IconButton
        icon={MessageCircle}
        label={t('files.showInChat', { title })}
        className="bg-background"
        onPress={() => openMessage(message)}
      />
    </View>
  );
}

export function FilesTab({ header }) {
  const { t } = useTranslation('chat');
  const search = useSearch('files');
  const [filter, setFilter] = useStoredChoice('files:filter', 'file');
  const query = useMessageSearch({ q: search.query, has: filter });
  const { openAttachment, viewer, downloadingId } = useAttachmentViewer();
  const options = FILTERS.map((value) => ({ value, label: t(`files.filters.${value}`) }));

  return (
    <>
      <PagedList
        query={query}
        searchQuery={search.query}
        filterLabel={filter === 'file' ? undefined : t(`files.filters.${filter}`)}
        getSection={({ message }) => ({ title: formatDate(message.createdAt, 'monthYear') })}
        renderItem={(result) => (
          <FileRow
            result={result}
            isLoading={downloadingId === result.message.attachment.id}
            onOpen={openAttachment}
          />
        )}
        header={
          <>
            {header}
            <SearchField
              value={search.text}
              onChangeText={search.setText}
              placeholder={t('files.search')}
            />
            <ChipTabs options={options} value={filter} onChange={setFilter} />
          </>
        }
        empty={
          <EmptyState
            icon={FolderOpen}
            title={t(`files.emptyTitle.${filter}`)}
            message={t('files.emptyMessage')}
          />
        }
      />
      {viewer}
    </>
  );
}
