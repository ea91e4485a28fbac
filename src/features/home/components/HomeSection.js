import { View } from 'react-native';

import { RowGroup } from '../../../ui/content/Card';
import { Text } from '../../../ui/content/Text';

/** `children` are rows. */
export function HomeSection({ title, action, children }) {
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between pl-1">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action}
      </View>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
