import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children } from 'react';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { mergeClasses, useIsLargeText } from '../theme';

export function FieldError({ message, className }) {
  const isLargeText = useIsLargeText();
  if (!message) return null;
  return (
    <View role="alert" className={mergeClasses('flex-row gap-1.5 px-1', className)}>
      <View className={isLargeText ? 'pt-1.5' : 'pt-0.5'}>
        <Icon icon={CircleAlert} size={isLargeText ? 20 : 14} color="danger" />
      </View>
      <Text variant="small" className="min-w-0 flex-1 text-danger">
        {message}
      </Text>
    </View>
  );
}

/** A label over any control, with its error or hint below. */
export function Field({ label, hint, error, children, className }) {
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      {label ? (
        <Text variant="label" className="px-1">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Fields of equal width side by side, or stacked when the text is large. */
export function FieldRow({ children }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'gap-3' : 'flex-row gap-2.5'}>
      {Children.map(children, (field) => (
        <View className={isLargeText ? undefined : 'flex-1'}>{field}</View>
      ))}
    </View>
  );
}

/** The classes of a field's box. The padding offsets the thicker border, so nothing shifts. */
export function getFieldBoxClasses({ isFocused = false, hasError = false }) {
  return mergeClasses(
    'min-h-[50px] flex-row items-center gap-1.5 rounded-field bg-surface',
    isFocused || hasError ? 'border-2 px-[13px]' : 'border px-[14px]',
    hasError ? 'border-danger' : isFocused ? 'border-foreground' : 'border-border',
  );
}
