import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { formatDate } from '../../../lib/dates';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { RowGroup } from '../../../ui/content/Card';
import { Row, RowIcon } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { showToast } from '../../../ui/overlays/Toast';
import { useAction } from '../../../ui/controls/useAction';
import { formatSaleNumber } from '../../sales/labels';
import { fetchReceiptDocument, voidPayment } from '../api';

function getTextKey(payment) {
  return payment?.isRefund ? 'refunds' : 'payments';
}

function getIconProps(payment) {
  if (payment.voidedAt) return { icon: Ban, tone: 'neutral' };
  return payment.isRefund ? { icon: Undo2, tone: 'warning' } : { icon: Banknote, tone: 'success' };
}

function PaymentRow({ payment, currency, onPress }) {
  const { t } = useTranslation('orders');
  const { voidedAt, method } = payment;
  const details = [
    formatDate(payment.paidOn, 'shortDayMonth'),
    method && t(`methods.${method}`),
    voidedAt && t('payments.voidedOn', { date: formatDate(voidedAt, 'shortDayMonth') }),
  ];
  return (
    <Row
      leading={<RowIcon {...getIconProps(payment)} size={44} iconSize={20} />}
      title={payment.note ?? t(`${getTextKey(payment)}.untitled`)}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLines={2}
      trailing={
        <Text variant="strong" isTabular className={voidedAt && 'text-secondary line-through'}>
          {currency.format(payment.amount)}
        </Text>
      }
      hasChevron={!voidedAt}
      onPress={voidedAt ? undefined : onPress}
    />
  );
}

export function PaymentList({ order, currency }) {
  const { t } = useTranslation('orders');
  const { sharing } = useAdapters();
  const [selected, setSelected] = useState(null);

  const voiding = useAction(
    async (payment) => {
      await voidPayment(payment);
      showToast(t(`${getTextKey(payment)}.voided`));
    },
    {
      getConfirmation: (payment) => ({
        title: t(`${getTextKey(payment)}.voidTitle`, {
          amount: currency.format(payment.amount.replace('-', '')),
        }),
        message: t(`${getTextKey(payment)}.voidMessage`),
        confirmLabel: t(`${getTextKey(payment)}.void`),
        isDestructive: true,
      }),
    },
  );

  const receiptSharing = useAction(async (payment) => {
    const number = formatSaleNumber(order.number, '');
    const name = t('payments.receiptFileName', { number, date: payment.paidOn });
    await sharing.sharePdf({ html: await fetchReceiptDocument(payment), name });
  });

  return (
    <Section title={t('payments.title')}>
      <RowGroup>
        {order.payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            currency={currency}
            onPress={() => setSelected(payment)}
          />
        ))}
      </RowGroup>
      <ActionSheet
        visible={selected !== null}
        overline={selected && formatDate(selected.paidOn, 'longDate')}
        title={selected && currency.format(selected.amount)}
        onClose={() => setSelected(null)}
        actions={[
          {
            icon: FileText,
            title: t('payments.shareReceipt'),
            isWrite: true,
            onPress: () => receiptSharing.run(selected),
          },
          {
            icon: Ban,
            title: t(`${getTextKey(selected)}.voidAction`),
            isDestructive: true,
            isWrite: true,
            onPress: () => voiding.run(selected),
          },
        ]}
      />
    </Section>
  );
}
