import { useTranslation } from 'react-i18next';

import { AmountCard, AmountCardFigure } from '../../../ui/content/Card';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Text } from '../../../ui/content/Text';
import { calculateProfit, isProductLine } from '../../sales/profit';

export function BalanceCard({ order, currency }) {
  const { t } = useTranslation('orders');
  const [paid, total] = [currency.format(order.paid), currency.format(order.total)];
  const isCancelled = order.status === 'cancelled';
  const isPaidInFull = order.paid === order.total;
  const profit = isCancelled ? null : calculateProfit(order, currency);
  const profitKey = order.items.every(isProductLine) ? 'balance.profit' : 'balance.productProfit';

  function getHeadline() {
    if (isCancelled) return { overline: t('balance.cancelled'), amount: paid };
    if (isPaidInFull) return { overline: t('balance.settled'), amount: total };
    if (Number(order.balance) === 0) return { overline: t('balance.refunded'), amount: paid };
    return { overline: t('balance.left'), amount: currency.format(order.balance) };
  }

  return (
    <AmountCard
      {...getHeadline()}
      trailing={profit && <AmountCardFigure label={t(profitKey)} value={currency.format(profit)} />}
    >
      <ProgressBar
        value={isPaidInFull ? 1 : Number(order.paid) / Number(order.total)}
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
