import FileDown from 'lucide-react-native/icons/file-down';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { Card } from '../../../ui/content/Card';
import { Text } from '../../../ui/content/Text';
import { useAction } from '../../../ui/controls/useAction';
import { ActionList } from '../../../ui/overlays/ActionSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { showToast } from '../../../ui/overlays/Toast';
import { DoubleTapGuard } from '../../../ui/controls/DoubleTapGuard';
import { formatSaleNumber } from '../../sales/labels';
import { useMessageActions } from '../../sales/useMessageActions';
import { postQuoteAction, revokeClientLink } from '../api';
import { useSharePdf } from '../useSharePdf';

/** Sends a quote with a ready message, and manages its link. */
export function ClientLinkSheet({ quote, visible, isJustSent, onClose }) {
  const { t } = useTranslation('quotes');
  const { sharing } = useAdapters();
  const hasLink = quote.clientUrl !== null;
  const buildMessage = ({ clientName: name, number, clientUrl: url }) =>
    t('link.message', { name, number: formatSaleNumber(number), url });
  const messageActions = useMessageActions(
    quote.clientContact,
    buildMessage(quote),
    t('link.share'),
  );
  const pdfSharing = useAction(useSharePdf());

  const renewal = useAction(async () => {
    await sharing.shareText(buildMessage(await postQuoteAction(quote.id, 'link')));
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

  function listActions() {
    if (!hasLink) {
      return [{ icon: Send, title: t('link.shareNew'), isWrite: true, onPress: renewal.run }];
    }
    const lastAction = isJustSent
      ? { icon: FileDown, title: t('sharePdf'), onPress: () => pdfSharing.run(quote) }
      : { icon: Link2Off, title: t('link.revoke'), isDestructive: true, onPress: revocation.run };
    return [...messageActions, { ...lastAction, isWrite: true }];
  }

  return (
    <Sheet
      visible={visible}
      overline={isJustSent ? t('editor.sent') : quote.clientName}
      title={isJustSent ? t('link.sendTitle', { name: quote.clientName }) : t('link.title')}
      onClose={onClose}
    >
      <Text className="text-secondary">{t(hasLink ? 'link.about' : 'link.aboutRevoked')}</Text>
      {hasLink ? (
        <Card className="bg-muted">
          <Text selectable>{buildMessage(quote)}</Text>
        </Card>
      ) : null}
      <DoubleTapGuard stateKey={quote.status}>
        <ActionList actions={listActions()} onClose={onClose} />
      </DoubleTapGuard>
    </Sheet>
  );
}
