import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** Binds `as` (TextField, PasswordField, NumberCell or DateField) to a react-hook-form value. */
export function FormField({ as: Component = TextField, control, name, rules, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Component
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
