import { ScrollView } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { mergeClasses } from '../theme';
import { Touchable } from './Touchable';

export function Chip({ icon, label, count, isSelected = false, className, ...props }) {
  return (
    <Touchable
      hitSlop={4}
      className={mergeClasses(
        'min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5',
        isSelected ? 'bg-foreground' : 'bg-muted',
        className,
      )}
      {...props}
    >
      {icon ? (
        <Icon icon={icon} size={16} color={isSelected ? 'background' : 'foreground'} />
      ) : null}
      <Text variant="label" numberOfLines={1} className={isSelected && 'text-background'}>
        {label}
      </Text>
      {count ? (
        <Text variant="small" className={isSelected && 'text-muted'}>
          {count}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** A scrolling row of filters that extends to the screen's edges. Options: {value, label, count}. */
export function ChipTabs({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4 py-1"
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
