import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../controls/Chip';
import { Field } from './Field';

/** One chip for each of `options`, {value, label}, bound to a react-hook-form value. */
export function ChoiceField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === field.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
