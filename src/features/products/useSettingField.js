import { useController } from 'react-hook-form';

import { PRODUCT_RULES } from './productForm';

/** The props of a NumberCell or TextField for the product setting `name`. */
export function useSettingField(control, name) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: PRODUCT_RULES[name] });
  return { ref, value, onChangeText: onChange, onBlur, error: error?.message, placeholder: '0' };
}
