import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../lib/money';
import { parseDecimalInput } from '../../../lib/numberInput';
import { calculatePercentage } from '../../../lib/totals';
import { Notice } from '../../../ui/content/Notice';
import { calculateSaleTotals } from '../../sales/saleForm';
import { TotalsCard } from '../../sales/components/TotalsCard';
import { calculateProfit, isProductLine } from '../../sales/profit';

function ProfitNotice({ profit, hasFreeText, currency }) {
  const { t } = useTranslation('quotes');
  const isLoss = Number(profit) < 0;
  const amount = currency.format(profit.replace('-', ''));
  return (
    <Notice
      tone={isLoss ? 'danger' : 'success'}
      icon={isLoss ? TriangleAlert : EyeOff}
      title={t(isLoss ? 'profit.loss' : 'profit.gain', { amount })}
      message={t(hasFreeText ? 'profit.basisWithFreeText' : 'profit.basis')}
    />
  );
}

export function DraftTotals({ control, currency }) {
  const { t } = useTranslation('quotes');
  const values = useWatch({ control });
  const totals = calculateSaleTotals(values, currency);
  const profit = calculateProfit(totals, currency);
  const { value: depositPct = '0' } = parseDecimalInput(values.depositPct);
  const deposit = calculatePercentage(totals.total, depositPct, currency);
  const depositCaption = t('terms.depositCaption', {
    percentage: formatNumber(depositPct),
    amount: currency.format(deposit),
  });
  return (
    <>
      <TotalsCard
        totals={totals}
        caption={Number(deposit) > 0 && depositCaption}
        currency={currency}
      />
      {profit ? (
        <ProfitNotice
          profit={profit}
          hasFreeText={!values.items.every(isProductLine)}
          currency={currency}
        />
      ) : null}
    </>
  );
}
