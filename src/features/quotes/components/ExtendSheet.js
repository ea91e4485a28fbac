import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryKeys } from '../../../api/queryKeys';
import { addCalendarDays, formatDate } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { Chip } from '../../../ui/controls/Chip';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { showToast } from '../../../ui/overlays/Toast';
import { FormSheet } from '../../../ui/forms/FormSheet';
import { postQuoteAction } from '../api';

const DAY_COUNTS = [7, 14, 30];

export function ExtendSheet({ quote, visible, onClose }) {
  const { t } = useTranslation('quotes');
  const today = useToday();
  const startDate = quote.validUntil > today ? quote.validUntil : today;

  async function extendQuote(values) {
    await postQuoteAction(quote.id, 'extend', values);
    showToast(t('extend.done', { date: formatDate(values.validUntil, 'dayMonth') }));
  }

  return (
    <FormSheet
      visible={visible}
      overline={t('extend.current', { date: formatDate(quote.validUntil, 'dayMonth') })}
      title={t('extend.title')}
      submitLabel={t('extend.confirm')}
      isWrite
      sourceKey={queryKeys.quotes.detail(quote.id)}
      createValues={() => ({ validUntil: addCalendarDays(startDate, DAY_COUNTS[0]) })}
      onSubmit={extendQuote}
      onClose={onClose}
    >
      {({ control, setValue }) => (
        <>
          <FormField
            as={DateField}
            control={control}
            name="validUntil"
            label={t('terms.validUntil')}
            minimumDate={startDate}
          />
          <View className="flex-row flex-wrap gap-2 pb-1">
            {DAY_COUNTS.map((dayCount) => (
              <Chip
                key={dayCount}
                label={t('extend.days', { dayCount })}
                onPress={() => setValue('validUntil', addCalendarDays(startDate, dayCount))}
              />
            ))}
          </View>
        </>
      )}
    </FormSheet>
  );
}
