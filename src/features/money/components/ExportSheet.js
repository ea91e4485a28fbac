import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareSpreadsheet } from '../../../files/useShareSpreadsheet';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { DateField } from '../../../ui/forms/DateField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { formatDate } from '../../../lib/dates';
import { getMonthPeriod } from '../periods';

function ExportForm({ month }) {
  const { t } = useTranslation('money');
  const [{ from, to }, setPeriod] = useState(getMonthPeriod(month));
  const year = Number(month.slice(0, 4));
  const shortcuts = [
    { label: formatDate(month, 'monthYear'), period: getMonthPeriod(month) },
    ...[year, year - 1].map((value) => ({
      label: String(value),
      period: getMonthPeriod(`${value}-12-01`, 12),
    })),
  ];
  const sharing = useShareSpreadsheet({
    path: `/finances/export?from=${from}&to=${to}`,
    title: t('export.fileName', { from, to }),
  });
  return (
    <>
      <Text className="text-secondary">{t('export.hint')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {shortcuts.map(({ label, period }) => (
          <Chip
            key={label}
            label={label}
            isSelected={period.from === from && period.to === to}
            onPress={() => setPeriod(period)}
          />
        ))}
      </View>
      <DateField
        label={t('export.from')}
        value={from}
        maximumDate={to}
        onChangeText={(date) => setPeriod({ from: date, to })}
      />
      <DateField
        label={t('export.to')}
        value={to}
        minimumDate={from}
        onChangeText={(date) => setPeriod({ from, to: date })}
      />
      <Button
        title={t('export.share')}
        isWrite
        isLoading={sharing.isRunning}
        onPress={() => sharing.run()}
      />
    </>
  );
}

export function ExportSheet({ visible, month, onClose }) {
  const { t } = useTranslation('money');
  return (
    <Sheet visible={visible} title={t('export.title')} onClose={onClose}>
      <ExportForm month={month} />
    </Sheet>
  );
}
