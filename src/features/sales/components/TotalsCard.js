import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../ui/content/Card';
import { DashedLine } from '../../../ui/content/DashedLine';
import { Text } from '../../../ui/content/Text';
import { formatTaxName } from '../labels';

function Figure({ label, value }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text className="font-medium text-secondary">{label}</Text>
      <Text isTabular className="ml-auto font-semibold">
        {value}
      </Text>
    </View>
  );
}

/** The signed amounts that lead from the subtotal to the total, as `[label, amount]`. */
function listAdjustments(totals, t) {
  return [
    [t('discount.label'), `-${totals.discount}`],
    [t('shipping'), totals.shipping],
    !totals.isTaxIncluded && Number(totals.taxPct) && [formatTaxName(totals), totals.tax],
  ].filter((row) => row && Number(row[1]));
}

export function hasBreakdown({ discount, shipping, tax }) {
  return [discount, shipping, tax].some(Number);
}

/** `totals` is a stored sale, or the result of `calculateSaleTotals`. */
export function TotalsCard({ totals, caption, currency }) {
  const { t } = useTranslation('sales');
  const { subtotal, total, tax } = totals;
  const adjustments = listAdjustments(totals, t);
  return (
    <Card className="gap-1">
      {adjustments.length > 0 ? (
        <>
          <Figure label={t('subtotal')} value={currency.format(subtotal)} />
          {adjustments.map(([label, amount]) => (
            <Figure key={label} label={label} value={currency.format(amount)} />
          ))}
          <DashedLine className="my-1.5" />
        </>
      ) : null}
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View>
          <Text variant="strong">{t('total')}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        <Text variant="title" className="ml-auto">
          {currency.format(total)}
        </Text>
      </View>
      {totals.isTaxIncluded && Number(tax) > 0 ? (
        <Figure
          label={t('tax.includes', { name: formatTaxName(totals) })}
          value={currency.format(tax)}
        />
      ) : null}
    </Card>
  );
}
