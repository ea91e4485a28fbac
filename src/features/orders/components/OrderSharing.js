import FileText from 'lucide-react-native/icons/file-text';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { Text } from '../../../ui/content/Text';
import { Button, IconButton } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';
import { ActionList } from '../../../ui/overlays/ActionSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { showToast } from '../../../ui/overlays/Toast';
import { formatSaleNumber } from '../../sales/labels';
import { createOrderLink, fetchOrderDocument, revokeOrderLink } from '../api';
import { useMessageActions } from '../../sales/useMessageActions';

/** The header's share button, with the client's link and the summary PDF. */
export function OrderSharing({ order }) {
  const { t } = useTranslation('orders');
  const { sharing } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const { clientName: name, clientUrl: url } = order;
  const message = t('share.linkMessage', { name, url, number: formatSaleNumber(order.number) });
  const messageActions = useMessageActions(order.clientContact, message, t('share.link'));
  const linkCreation = useAction(() => createOrderLink(order.id));

  const pdfSharing = useAction(async () => {
    const fileName = t('share.fileName', { number: formatSaleNumber(order.number, '') });
    await sharing.sharePdf({ html: await fetchOrderDocument(order.id), name: fileName });
  });

  const revocation = useAction(
    async () => {
      await revokeOrderLink(order.id);
      showToast(t('share.revoked'));
    },
    {
      getConfirmation: () => ({
        title: t('share.revokeTitle'),
        message: t('share.revokeMessage', { name }),
        confirmLabel: t('share.revokeConfirm'),
        isDestructive: true,
      }),
    },
  );

  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={Share}
        label={t('share.title')}
        isLoading={pdfSharing.isRunning || revocation.isRunning}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} overline={name} title={t('share.title')} onClose={closeSheet}>
        <Text className="text-secondary">{t('share.about')}</Text>
        {url ? (
          <ActionList actions={messageActions} onClose={closeSheet} />
        ) : (
          <Button
            title={t('share.create')}
            icon={Link2}
            isWrite
            isLoading={linkCreation.isRunning}
            onPress={() => linkCreation.run()}
          />
        )}
        <ActionList
          onClose={closeSheet}
          actions={[
            { icon: FileText, title: t('share.pdf'), isWrite: true, onPress: pdfSharing.run },
            url && {
              icon: Link2Off,
              title: t('share.revoke'),
              isDestructive: true,
              isWrite: true,
              onPress: revocation.run,
            },
          ]}
        />
      </Sheet>
    </>
  );
}
