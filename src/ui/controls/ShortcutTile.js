import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';
import { useColors } from '../theme';

/** One of a row of equal tiles under a screen's AmountCard. */
export function ShortcutTile({ icon, label, isLoading, onPress, ...props }) {
  const { foreground } = useColors();
  return (
    <Touchable
      className="flex-1 items-center gap-1.5 rounded-card bg-surface px-1 py-3.5"
      onPress={isLoading ? undefined : onPress}
      {...props}
    >
      <View className="h-6 justify-center">
        {isLoading ? (
          <ActivityIndicator color={foreground} aria-hidden />
        ) : (
          <Icon icon={icon} size={22} />
        )}
      </View>
      <Text variant="label" maxFontSizeMultiplier={1.3} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
