import { View } from 'react-native';

import { Text } from '../content/Text';
import { mergeClasses } from '../theme';
import { Touchable } from './Touchable';

/** Options: {value, label, disabled}. */
export function SegmentedControl({ options, value, onChange, label, className }) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={mergeClasses('flex-row rounded-full bg-muted p-1', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'min-h-9 flex-1 items-center justify-center rounded-full px-1',
              isSelected ? 'bg-selected' : 'bg-transparent',
            )}
          >
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={options.length > 2 ? 1.2 : 1.6}
              className={isSelected ? 'font-semibold' : 'font-medium text-secondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
