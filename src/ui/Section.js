import { View } from 'react-native';

import { Text } from './Text';
import { mergeClasses } from './theme';

export function SectionHeader({ title, action, className }) {
  return (
    <View className="min-h-9 flex-row items-center justify-between pl-1">
      <Text variant="overline" role="heading" className={mergeClasses('shrink', className)}>
        {title}
      </Text>
      {action ? <View className="-my-1">{action}</View> : null}
    </View>
  );
}

export function Section({ title, action, children }) {
  return (
    <View>
      <SectionHeader title={title} action={action} />
      <View className="gap-2.5">{children}</View>
    </View>
  );
}
