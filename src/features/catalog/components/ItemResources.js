import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import {
  AttachmentThumbnail,
  describeFile,
  useAttachmentViewer,
  useShareAttachment,
} from '../../../files/Attachment';
import { RowGroup } from '../../../ui/content/Card';
import { Icon, IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { showErrorToast } from '../../../ui/overlays/Toast';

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
  const { system } = useAdapters();
  return (
    <RowGroup>
      <Row
        role="link"
        leading={<IconCircle icon={Link} tone="info" />}
        title={t('openLink')}
        subtitle={url.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
        trailing={<Icon icon={ArrowUpRight} size={20} color="secondary" />}
        onPress={() => system.openUrl(url).catch(showErrorToast)}
      />
    </RowGroup>
  );
}
