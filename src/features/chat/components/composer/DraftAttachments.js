import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AttachmentSummary, AttachmentThumbnail } from '../../../../files/AttachmentSummary';
import { isPhoto, isVoice } from '../../../../files/attachments';
import { RemovePhotoButton } from '../../../../files/RemovePhotoButton';
import { stopPlayback } from '../../../../files/voicePlayback';
import { VoicePlayer } from '../../../../files/VoicePlayer';
import { CatalogItemSummary, useSharedItem } from '../CatalogItemSummary';
import { ComposerBanner } from './ComposerBanner';

function DraftPhotos({ files, onChange }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      className="grow-0"
      contentContainerClassName="gap-2"
    >
      {files.map((file, index) => (
        <View key={file.uri}>
          <AttachmentThumbnail attachment={file} size={80} />
          <RemovePhotoButton
            index={index}
            onPress={() => onChange(files.filter((other) => other !== file))}
          />
        </View>
      ))}
    </ScrollView>
  );
}

function DraftRecording({ file, onRemove }) {
  const { t } = useTranslation('chat');
  useEffect(() => () => stopPlayback(file.uri), [file.uri]);
  return (
    <ComposerBanner closeLabel={t('recording.discard')} onClose={onRemove}>
      <VoicePlayer playbackKey={file.uri} attachment={file} className="flex-1 pb-1" />
    </ComposerBanner>
  );
}

export function DraftFiles({ files, onChange }) {
  const { t } = useTranslation('chat');
  const [file] = files;
  if (!file) return null;
  if (files.length > 1) return <DraftPhotos files={files} onChange={onChange} />;
  if (isVoice(file)) return <DraftRecording file={file} onRemove={() => onChange([])} />;
  return (
    <ComposerBanner closeLabel={t('composer.removeFile')} onClose={() => onChange([])}>
      <AttachmentSummary
        attachment={file}
        thumbnailSize={isPhoto(file) ? 88 : undefined}
        className="flex-1 py-1.5"
      />
    </ComposerBanner>
  );
}

export function DraftCatalogItem({ sharedItem, onRemove }) {
  const { t } = useTranslation('chat');
  const item = useSharedItem(sharedItem);
  return (
    <ComposerBanner closeLabel={t('share.remove')} onClose={onRemove}>
      <CatalogItemSummary item={item} className="flex-1 py-1.5" />
    </ComposerBanner>
  );
}
