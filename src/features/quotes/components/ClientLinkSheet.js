import Link2Off from 'lucide-react-native/icons/link-2-off';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { ActionList } from '../../../ui/overlays/ActionSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/content/Text';
import { showToast } from '../../../ui/overlays/Toast';
import { formatQuoteNumber } from '../../sales/labels';
import { useAction } from '../../../ui/controls/useAction';
import { postQuoteAction, revokeClientLink } from '../api';

export function ClientLinkSheet({ quote, visible, onClose }) {
  const { t } = useTranslation('quotes');
  const { sharing } = useAdapters();
  const hasLink = quote.clientUrl !== null;

  const linkSharing = useAction(async () => {
    const { clientUrl } = hasLink ? quote : await postQuoteAction(quote.id, 'link');
    const number = formatQuoteNumber(quote.number);
    await sharing.shareText(t('link.shareText', { number, url: clientUrl }));
  });

  const revocation = useAction(
    async () => {
      await revokeClientLink(quote.id);
      showToast(t('link.revoked'));
    },
    {
      getConfirmation: () => ({
        title: t('link.revokeTitle'),
        message: t('link.revokeMessage', { name: quote.clientName }),
        confirmLabel: t('link.revokeConfirm'),
        isDestructive: true,
      }),
    },
  );

  return (
    <Sheet visible={visible} overline={quote.clientName} title={t('link.title')} onClose={onClose}>
      <Text className="text-secondary">{t(hasLink ? 'link.about' : 'link.aboutRevoked')}</Text>
      <ActionList
        onClose={onClose}
        actions={[
          {
            icon: Send,
            title: t(hasLink ? 'link.share' : 'link.shareNew'),
            subtitle: quote.clientUrl,
            isWrite: !hasLink,
            onPress: linkSharing.run,
          },
          hasLink && {
            icon: Link2Off,
            title: t('link.revoke'),
            isDestructive: true,
            isWrite: true,
            onPress: revocation.run,
          },
        ]}
      />
    </Sheet>
  );
}
