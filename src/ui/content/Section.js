import { View } from 'react-native';

import { Text } from './Text';
import { mergeClasses, useIsLargeText } from '../theme';

export function SectionHeader({ title, action, className }) {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={mergeClasses(
        'min-h-9 flex-row items-center justify-between pl-1',
        isLargeText && 'flex-wrap content-center',
      )}
    >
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
