import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { showToast } from '../../../ui/overlays/Toast';
import { useAction } from '../../../ui/controls/useAction';
import { voidPayment } from '../api';

function PaymentRow({ payment, currency, onPress }) {
  const { t } = useTranslation('orders');
  const isVoided = payment.voidedAt !== null;
  const date = formatDate(payment.paidOn, 'dayMonth');
  return (
    <Row
      leading={
        <IconCircle
          icon={isVoided ? Ban : Banknote}
          tone={isVoided ? 'neutral' : 'success'}
          size={44}
          iconSize={20}
        />
      }
      title={payment.note ?? t('payments.untitled')}
      subtitle={isVoided ? t('payments.voidedOn', { date }) : date}
      subtitleLines={2}
      trailing={
        <Text variant="strong" isTabular className={isVoided && 'text-secondary line-through'}>
          {currency.format(payment.amount)}
        </Text>
      }
      onPress={isVoided ? undefined : onPress}
    />
  );
}

export function PaymentList({ payments, currency }) {
  const { t } = useTranslation('orders');
  const [selected, setSelected] = useState(null);
  const voiding = useAction(
    async (payment) => {
      await voidPayment(payment);
      showToast(t('payments.voided'));
    },
    {
      getConfirmation: (payment) => ({
        title: t('payments.voidTitle', { amount: currency.format(payment.amount) }),
        message: t('payments.voidMessage'),
        confirmLabel: t('payments.void'),
        isDestructive: true,
      }),
    },
  );

  return (
    <Section title={t('payments.title')}>
      <RowGroup>
        {payments.map((payment) => (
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
            icon: Ban,
            title: t('payments.voidAction'),
            isDestructive: true,
            isWrite: true,
            onPress: () => voiding.run(selected),
          },
        ]}
      />
    </Section>
  );
}
