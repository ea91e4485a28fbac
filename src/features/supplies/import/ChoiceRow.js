import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';

/** A row that shows one of `options`, {value, label, hint}, and opens a sheet of them all. */
export function ChoiceRow({ title, subtitle, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
        trailing={
          <View className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-field bg-background px-3">
            <Text variant="strong" className={value ? 'shrink' : 'shrink text-secondary'}>
              {options.find((option) => option.value === value).label}
            </Text>
            <Icon icon={ChevronDown} size={16} />
          </View>
        }
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        actions={options.map((option) => ({
          title: option.label,
          subtitle: option.hint,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
