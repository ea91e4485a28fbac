import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openUpgradeNotice } from '../../../session/modules';
import { useHasModule } from '../../../session/store';
import { Button } from '../../../ui/controls/Button';
import { DoubleTapGuard } from '../../../ui/controls/DoubleTapGuard';
import { Footer } from '../../../ui/layout/Screen';
import { showToast } from '../../../ui/overlays/Toast';
import { useAction } from '../../../ui/controls/useAction';
import { formatSaleNumber } from '../../sales/labels';
import { rejectQuote } from '../api';
import { useCopyQuote } from '../useCopyQuote';
import { AcceptSheet } from './AcceptSheet';
import { ExtendSheet } from './ExtendSheet';

export function QuoteFooter({ quote, currency }) {
  const { t } = useTranslation('quotes');
  const hasOrders = useHasModule('orders');
  const [openSheet, setOpenSheet] = useState(null);
  const copying = useCopyQuote(quote);
  const closeSheet = () => setOpenSheet(null);

  const rejection = useAction(
    async () => {
      await rejectQuote(quote.id);
      showToast(t('reject.done'));
    },
    {
      getConfirmation: () => ({
        title: t('reject.title'),
        message: t('reject.message', { name: quote.clientName }),
        confirmLabel: t('reject.confirm'),
        isDestructive: true,
      }),
    },
  );

  function openOrder(orderId) {
    if (hasOrders) router.push(`/orders/${orderId}`);
    else openUpgradeNotice('orders');
  }

  const buttons = {
    sent: [
      {
        title: t('reject.action'),
        variant: 'secondary',
        isLoading: rejection.isRunning,
        onPress: () => rejection.run(),
      },
      { title: t('accept.action'), onPress: () => setOpenSheet('accept') },
    ],
    expired: [
      {
        title: t('revise.action'),
        variant: 'secondary',
        isLoading: copying.isRunning,
        onPress: () => copying.run('revise'),
      },
      { title: t('extend.action'), onPress: () => setOpenSheet('extend') },
    ],
    accepted: [
      { title: t('detail.openOrder'), isWrite: false, onPress: () => openOrder(quote.orderId) },
    ],
    replaced: quote.replacedById && [
      {
        title: t('detail.openReplacement', { number: formatSaleNumber(quote.replacedByNumber) }),
        isWrite: false,
        onPress: () => router.push(`/quotes/${quote.replacedById}`),
      },
    ],
  }[quote.replacedByNumber ? 'replaced' : quote.status];

  return (
    <>
      {buttons ? (
        <DoubleTapGuard stateKey={quote.status}>
          <Footer>
            {buttons.map((props) => (
              <Button key={props.title} isWrite className="flex-1" {...props} />
            ))}
          </Footer>
        </DoubleTapGuard>
      ) : null}
      <AcceptSheet
        quote={quote}
        currency={currency}
        visible={openSheet === 'accept'}
        onAccepted={openOrder}
        onClose={closeSheet}
      />
      <ExtendSheet quote={quote} visible={openSheet === 'extend'} onClose={closeSheet} />
    </>
  );
}
