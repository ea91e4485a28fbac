import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Input } from './Input';
import { Text } from '../content/Text';
import { mergeClasses } from '../theme';

/**
 * A compact number input inside a card, as wide as its text. `label` is its accessible name.
 * `error` only marks it: show the message with a FieldError under its row.
 */
export function NumberCell({ ref, label, prefix, suffix, error, onBlur, className, ...props }) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current);
  return (
    <Pressable
      accessible={false}
      focusable={false}
      hitSlop={4}
      onPress={() => inputRef.current.focus()}
      className={mergeClasses(
        'min-h-[38px] flex-row items-center rounded-xl border-2 bg-background px-2.5',
        error ? 'border-danger' : isFocused ? 'border-foreground' : 'border-transparent',
        className,
      )}
    >
      {prefix ? (
        <Text className={mergeClasses('font-semibold text-input', prefix.length > 1 && 'pr-1')}>
          {prefix}
        </Text>
      ) : null}
      <View className="shrink justify-center self-stretch">
        {/* An invisible copy of the text gives the input its width. */}
        <Text aria-hidden numberOfLines={1} className="pr-0.5 font-semibold text-input opacity-0">
          {props.value || props.placeholder || '0'}
        </Text>
        <Input
          ref={inputRef}
          aria-label={label}
          inputMode="decimal"
          selectTextOnFocus
          maxLength={16}
          className="absolute inset-0 w-full font-semibold"
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </View>
      {suffix ? <Text className="pl-0.5 font-medium text-secondary">{suffix}</Text> : null}
    </Pressable>
  );
}
