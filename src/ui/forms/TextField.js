import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/Button';
import { Field, getFieldBoxClasses } from './Field';
import { Input } from './Input';
import { Text } from '../content/Text';

/** Other props go to the TextInput. For a number, pass `inputMode="decimal"`. */
export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  accessory,
  onBlur,
  onFocus,
  className,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className={getFieldBoxClasses({ isFocused, hasError: Boolean(error) })}>
        {prefix ? <Text className="font-medium text-secondary">{prefix}</Text> : null}
        <Input
          aria-label={label}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={props.multiline ? 'max-h-48 min-h-24 flex-1 py-3' : 'min-h-[46px] flex-1'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {suffix ? <Text className="font-medium text-secondary">{suffix}</Text> : null}
        {accessory}
      </View>
    </Field>
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'password.hide' : 'password.show')}
          variant="plain"
          className="-mr-2.5"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
