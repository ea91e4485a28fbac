import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrency } from '../../../session/store';
import { Text } from '../../../ui/Text';

const PART_CLASSES = {
  material: 'bg-cost-material',
  labour: 'bg-cost-labour',
  overhead: 'bg-cost-overhead',
  fee: 'bg-cost-fee',
  profit: 'bg-cost-profit',
};
const PARTS = Object.keys(PART_CLASSES);

export function CostBar({ pricing }) {
  const parts = PARTS.filter((part) => Number(pricing?.[part]) > 0);
  const total = parts.reduce((sum, part) => sum + Number(pricing[part]), 0);
  return (
    <View aria-hidden className="mt-1.5 h-2.5 flex-row gap-[3px]">
      {parts.map((part) => (
        <View
          key={part}
          className={`min-w-1.5 rounded-full ${PART_CLASSES[part]}`}
          style={{ flex: (Number(pricing[part]) / total) * 100 }}
        />
      ))}
      {parts.length === 0 ? <View className="flex-1 rounded-full bg-inverse-muted" /> : null}
    </View>
  );
}

const LegendItem = memo(function LegendItem({ part, amount }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  return (
    <View accessible className="grow">
      <View className="flex-row items-center gap-1">
        <View className={`h-2 w-2 rounded-full ${PART_CLASSES[part]}`} />
        <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-on-inverse-secondary">
          {t(`parts.${part}`)}
        </Text>
      </View>
      <Text isTabular maxFontSizeMultiplier={1.3} className="font-semibold text-on-inverse">
        {amount ? format(amount) : '—'}
      </Text>
    </View>
  );
});

export function CostLegend({ pricing }) {
  const parts = PARTS.filter((part) => part !== 'fee' || Number(pricing?.fee) > 0);
  return (
    <View className="mt-1.5 flex-row flex-wrap justify-between gap-x-2 gap-y-1">
      {parts.map((part) => (
        <LegendItem key={part} part={part} amount={pricing?.[part]} />
      ))}
    </View>
  );
}
