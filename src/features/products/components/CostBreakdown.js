import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useCurrency } from '../../../session/store';
import { Text } from '../../../ui/content/Text';
import { useIsNarrowWindow } from '../../../ui/theme';

const PART_CLASSES = {
  material: 'bg-cost-material',
  labour: 'bg-cost-labour',
  overhead: 'bg-cost-overhead',
  fee: 'bg-cost-fee',
  profit: 'bg-cost-profit',
};
const PARTS = Object.keys(PART_CLASSES);
// Four longer amounts, such as "R$ 298,25", share a line only in smaller type.
const MAX_SHORT_AMOUNT_LENGTH = 8;

const CostBar = memo(function CostBar({ pricing }) {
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
});

const PartLabel = memo(function PartLabel({ part }) {
  const { t } = useTranslation('products');
  return (
    <View className="flex-row items-center gap-1">
      <View className={`h-2 w-2 rounded-full ${PART_CLASSES[part]}`} />
      <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-on-inverse-secondary">
        {t(`parts.${part}`)}
      </Text>
    </View>
  );
});

const CostLegend = memo(function CostLegend({ pricing }) {
  const { format } = useCurrency();
  const isNarrow = useIsNarrowWindow();
  const parts = PARTS.filter((part) =>
    part === 'fee' ? Number(pricing?.fee) > 0 : !pricing || part in pricing,
  );
  const amounts = parts.map((part) => (pricing ? format(pricing[part]) : '—'));
  const hasLongAmount = amounts.some((amount) => amount.length > MAX_SHORT_AMOUNT_LENGTH);
  return (
    <View className="mt-1.5 flex-row flex-wrap justify-between gap-x-2 gap-y-1">
      {parts.map((part, index) => (
        <View key={part} accessible className={isNarrow ? 'min-w-[48%]' : 'grow'}>
          <PartLabel part={part} />
          <Text
            variant={hasLongAmount ? 'label' : 'body'}
            isTabular
            maxFontSizeMultiplier={1.3}
            className="font-semibold leading-[21px] text-on-inverse"
          >
            {amounts[index]}
          </Text>
        </View>
      ))}
    </View>
  );
});

/** The parts of the price. Deferred, so the price is drawn first. The keyboard hides the legend. */
export function CostBreakdown({ pricing }) {
  const deferredPricing = useDeferredValue(pricing);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <>
      <CostBar pricing={deferredPricing} />
      {isKeyboardVisible ? null : <CostLegend pricing={deferredPricing} />}
    </>
  );
}
