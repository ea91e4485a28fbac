import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { AttachmentThumbnail } from '../../../files/AttachmentSummary';
import { describeFile } from '../../../files/attachments';
import { useAttachmentViewer, useShareAttachment } from '../../../files/useAttachmentViewer';
import { RowGroup } from '../../../ui/content/Card';
import { Icon } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { ExternalLinkCard } from '../../../ui/controls/ExternalLinkCard';

/** A tap opens a file, and a long press shares it, as in a chat. */
export function ItemDownloads({ files }) {
  const { t } = useTranslation('catalog');
  const { openAttachment, viewer, downloadingId } = useAttachmentViewer();
  const sharing = useShareAttachment();
  const loadingId = downloadingId ?? sharing.runningArgument?.id;
  return (
    <Section title={t('downloads')}>
      <RowGroup>
        {files.map((file) => (
          <Row
            key={file.id}
            leading={<AttachmentThumbnail attachment={file} isLoading={file.id === loadingId} />}
            title={file.name}
            subtitle={describeFile(file)}
            trailing={<Icon icon={Download} size={20} color="secondary" />}
            onPress={() => openAttachment(file)}
            onLongPress={() => sharing.run(file)}
          />
        ))}
      </RowGroup>
      {viewer}
    </Section>
  );
}

export function ItemLink({ url }) {
  const { t } = useTranslation('catalog');
  const address = url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
  return (
    <ExternalLinkCard url={url} icon={Link} tone="info" title={t('openLink')} subtitle={address} />
  );
}
