import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters/context';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { useColors } from '../theme';

function InlinePicker({ Picker, pickerProps, onSelect }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(pickerProps.value);
  return (
    <>
      <View className="items-center">
        <Picker {...pickerProps} value={date} onChange={setDate} />
      </View>
      <Button title={t('actions.done')} onPress={() => onSelect(date)} />
    </>
  );
}

/** The platform's date or time picker, on Date objects. Other props go to the adapter's Picker. */
export function PickerSheet({ visible, title, onChange, onClose, ...props }) {
  const { Picker, isInline } = useAdapters().datePicker;
  const pickerProps = { ...props, accentColor: useColors()['accent-text'], onDismiss: onClose };

  function selectDate(date) {
    onClose();
    onChange(date);
  }

  if (!isInline) return visible ? <Picker {...pickerProps} onChange={selectDate} /> : null;
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <InlinePicker Picker={Picker} pickerProps={pickerProps} onSelect={selectDate} />
    </Sheet>
  );
}
