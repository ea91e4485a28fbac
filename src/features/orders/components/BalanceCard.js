import { useTranslation } from 'react-i18next';

import { AmountCard } from '../../../ui/content/Card';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Text } from '../../../ui/content/Text';

export function BalanceCard({ order, currency }) {
  const { t } = useTranslation('orders');
  const [paid, total] = [currency.format(order.paid), currency.format(order.total)];
  const isSettled = Number(order.balance) === 0;

  function getHeadline() {
    if (order.status === 'cancelled') return { overline: t('balance.cancelled'), amount: paid };
    if (isSettled) return { overline: t('balance.settled'), amount: total };
    return { overline: t('balance.left'), amount: currency.format(order.balance) };
  }

  return (
    <AmountCard {...getHeadline()}>
      <ProgressBar
        value={isSettled ? 1 : Number(order.paid) / Number(order.total)}
        label={t('balance.progress')}
        isInverse
        className="my-1.5"
      />
      <Text variant="small" className="text-on-inverse-secondary">
        {t('balance.paidOf', { paid, total })}
      </Text>
    </AmountCard>
  );
}
