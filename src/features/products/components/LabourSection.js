import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrency } from '../../../session/store';
import { Card } from '../../../ui/content/Card';
import { FieldError, FieldRow } from '../../../ui/forms/Field';
import { NumberCell } from '../../../ui/forms/NumberCell';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { parseExactMinutes } from '../productForm';
import { useIsBatch, useIsSellable } from '../useLivePricing';
import { useSettingField } from '../useSettingField';

/** `cells` are the props of the NumberCells under one label. */
function CellGroup({ label, hint, cells }) {
  return (
    <View className="gap-1">
      <Text variant="caption" className="px-1">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        {cells.map((cell) => (
          <NumberCell key={cell.suffix} label={label} className="max-w-full grow px-2" {...cell} />
        ))}
      </View>
      <FieldError message={cells.find((cell) => cell.error)?.error} />
      {hint ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function LabourSection({ control }) {
  const { t } = useTranslation('products');
  const { symbol } = useCurrency();
  const isBatch = useIsBatch(control);
  const hours = useSettingField(control, 'hours');
  const minutes = useSettingField(control, 'minutes');
  const hourlyRate = useSettingField(control, 'hourlyRate');
  const overhead = useSettingField(control, 'overheadPct');
  const margin = useSettingField(control, 'marginPct');
  const isSellable = useIsSellable(control);
  const exactMinutes = parseExactMinutes({ hours: hours.value, minutes: minutes.value });

  function describeRoundedTime() {
    if (!exactMinutes || exactMinutes.equals(exactMinutes.round())) return undefined;
    const total = exactMinutes.round().valueOf();
    const context = total < 60 ? 'minutes' : undefined;
    return t('labour.rounded', { context, hours: Math.floor(total / 60), minutes: total % 60 });
  }

  return (
    <Section title={t('labour.title', { context: isSellable ? undefined : 'component' })}>
      <Card className="gap-2.5 py-3.5">
        <FieldRow>
          <CellGroup
            label={t('labour.time', { context: isBatch ? 'batch' : undefined })}
            hint={describeRoundedTime()}
            cells={[
              { ...hours, label: t('labour.hours'), suffix: t('labour.hoursSuffix') },
              {
                ...minutes,
                label: t('labour.minutes'),
                suffix: t('labour.minutesSuffix'),
                inputMode: 'numeric',
              },
            ]}
          />
          <CellGroup
            label={t('settings.hourlyRate')}
            cells={[{ ...hourlyRate, prefix: symbol, suffix: t('labour.rateSuffix') }]}
          />
        </FieldRow>
        {isSellable || overhead.error || margin.error ? (
          <FieldRow>
            <CellGroup label={t('settings.overheadPct')} cells={[{ ...overhead, suffix: '%' }]} />
            <CellGroup label={t('settings.marginPct')} cells={[{ ...margin, suffix: '%' }]} />
          </FieldRow>
        ) : null}
      </Card>
    </Section>
  );
}
