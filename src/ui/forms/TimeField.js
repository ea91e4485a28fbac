import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime, parseTime, toTime } from '../../lib/dates';
import { LinkButton } from '../controls/Button';
import { PickerSheet } from './PickerSheet';
import { SelectField } from './SelectField';

const DEFAULT_TIME = '10:00';

/** An optional time of day, as `HH:mm` or an empty string. */
export function TimeField({ label, value, placeholder, error, onChangeText }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="flex-row items-end gap-2.5">
      <SelectField
        label={label}
        text={value && formatTime(value)}
        placeholder={placeholder}
        icon={Clock}
        error={error}
        className="flex-1"
        onPress={() => setIsOpen(true)}
      />
      {value ? <LinkButton title={t('clearTime')} onPress={() => onChangeText('')} /> : null}
      <PickerSheet
        mode="time"
        visible={isOpen}
        title={label}
        value={parseTime(value || DEFAULT_TIME)}
        onChange={(date) => onChangeText(toTime(date))}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
