import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../ui/content/Card';
import { DashedLine } from '../../../ui/content/DashedLine';
import { Text } from '../../../ui/content/Text';

function Figure({ label, value }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text className="font-medium text-secondary">{label}</Text>
      <Text isTabular className="font-semibold">
        {value}
      </Text>
    </View>
  );
}

export function TotalsCard({ totals: { subtotal, discount, total }, caption, currency }) {
  const { t } = useTranslation('sales');
  return (
    <Card className="gap-1">
      {Number(discount) > 0 ? (
        <>
          <Figure label={t('subtotal')} value={currency.format(subtotal)} />
          <Figure label={t('discount.label')} value={currency.format(`-${discount}`)} />
          <DashedLine className="my-1.5" />
        </>
      ) : null}
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View>
          <Text variant="strong">{t('total')}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        <Text variant="title" className="ml-auto">
          {currency.format(Number(total) < 0 ? '0' : total)}
        </Text>
      </View>
    </Card>
  );
}
