import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/dates';
import { DatePickerSheet } from './DatePickerSheet';
import { SelectField } from './SelectField';
import { Text } from '../content/Text';
import { mergeClasses } from '../theme';
import { Touchable } from '../controls/Touchable';

/** A calendar date. `isCompact` gives the cell inside a card, which only marks its `error`. */
export function DateField({
  label,
  value,
  onChangeText,
  minimumDate,
  maximumDate,
  placeholder,
  isCompact = false,
  isWrite = false,
  hint,
  error,
  className,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const emptyText = placeholder ?? t('chooseDate');
  const text = value && formatDate(value);
  // The accessible name repeats the cell's own words, so that voice control can name it.
  const cellText = value && `${formatDate(value, 'shortDayMonth')} ${formatDate(value, 'year')}`;
  return (
    <>
      {isCompact ? (
        <Touchable
          aria-label={`${label}, ${cellText || emptyText}`}
          isWrite={isWrite}
          hitSlop={4}
          onPress={() => setIsOpen(true)}
          className={mergeClasses(
            'min-h-[38px] flex-row items-center gap-1 rounded-xl border-2 bg-background px-2.5',
            error ? 'border-danger' : 'border-transparent',
            className,
          )}
        >
          {value ? <Text variant="strong">{formatDate(value, 'shortDayMonth')}</Text> : null}
          <Text className="font-medium text-secondary">
            {value ? formatDate(value, 'year') : emptyText}
          </Text>
        </Touchable>
      ) : (
        <SelectField
          label={label}
          text={text}
          placeholder={emptyText}
          icon={Calendar}
          hint={hint}
          error={error}
          className={className}
          onPress={() => setIsOpen(true)}
        />
      )}
      <DatePickerSheet
        visible={isOpen}
        title={label}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={onChangeText}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
