import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '../../../../ui/controls/Button';
import { Icon } from '../../../../ui/content/Icon';
import { Text } from '../../../../ui/content/Text';
import { describeMessage } from '../../formatting';

/** The draft's attachment, reply target or edit target, with the button that removes it. */
export function ComposerBanner({ closeLabel, onClose, children }) {
  return (
    <View className="flex-row items-center gap-2.5 rounded-picture bg-surface py-1 pl-3 pr-1">
      {children}
      <IconButton icon={X} label={closeLabel} variant="plain" onPress={onClose} />
    </View>
  );
}

export function TargetBanner({ icon, title, message, ...props }) {
  return (
    <ComposerBanner {...props}>
      <Icon icon={icon} color="accent-text" />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} className="text-accent-text">
          {title}
        </Text>
        <Text variant="small" numberOfLines={1}>
          {describeMessage(message)}
        </Text>
      </View>
    </ComposerBanner>
  );
}
