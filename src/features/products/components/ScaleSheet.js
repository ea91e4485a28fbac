import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findDecimalError } from '../../../lib/formRules';
import { parseDecimalInput } from '../../../lib/numberInput';
import { Button } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { TextField } from '../../../ui/forms/TextField';
import { waitUntilModalsClosed } from '../../../ui/overlays/modalStack';
import { Sheet } from '../../../ui/overlays/Sheet';

const LIMITS = { decimalPlaces: 2, min: 1, max: 10_000 };
const COMMON_PERCENTAGES = ['50', '75', '125', '150', '200'];

/** Asks for the quantities of a copy, as a percentage of the original's. */
export function ScaleSheet({ visible, onSubmit, onClose }) {
  const { t } = useTranslation('products');
  const [text, setText] = useState('125');
  const error = findDecimalError(text, LIMITS);

  async function submitPercentage() {
    onClose();
    await waitUntilModalsClosed();
    onSubmit(parseDecimalInput(text).value);
  }

  return (
    <Sheet
      visible={visible}
      title={t('scale.title')}
      footer={
        <Button
          title={t('scale.submit')}
          isWrite
          disabled={Boolean(error)}
          onPress={submitPercentage}
        />
      }
      onClose={onClose}
    >
      <TextField
        label={t('scale.label')}
        hint={t('scale.hint')}
        error={error}
        suffix="%"
        inputMode="decimal"
        value={text}
        onChangeText={setText}
      />
      <View className="flex-row flex-wrap gap-2">
        {COMMON_PERCENTAGES.map((percentage) => (
          <Chip
            key={percentage}
            label={`${percentage}%`}
            isSelected={percentage === text}
            onPress={() => setText(percentage)}
          />
        ))}
      </View>
    </Sheet>
  );
}
