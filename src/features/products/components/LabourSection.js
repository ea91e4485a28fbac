import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrency } from '../../../session/store';
import { Card } from '../../../ui/content/Card';
import { FieldError, FieldRow } from '../../../ui/forms/Field';
import { NumberCell } from '../../../ui/forms/NumberCell';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { useIsBatch } from '../useLivePricing';
import { useSettingField } from '../useSettingField';

/** `cells` are the props of the NumberCells under one label. */
function CellGroup({ label, cells }) {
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
  return (
    <Section title={t('labour.title')}>
      <Card className="gap-2.5 py-3.5">
        <FieldRow>
          <CellGroup
            label={t('labour.time', { context: isBatch ? 'batch' : undefined })}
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
        <FieldRow>
          <CellGroup label={t('settings.overheadPct')} cells={[{ ...overhead, suffix: '%' }]} />
          <CellGroup label={t('settings.marginPct')} cells={[{ ...margin, suffix: '%' }]} />
        </FieldRow>
      </Card>
    </Section>
  );
}
