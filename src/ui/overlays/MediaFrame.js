import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/Text';
import { IconButton } from '../controls/Button';

/** The black ground and the buttons of a full-screen viewer. `onShare` adds a share button. */
export function MediaFrame({ caption, isSharing, onShare, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-media">
      {children}
      <View
        className="absolute left-4 right-4 flex-row items-center justify-between"
        style={{ top: insets.top + 12 }}
      >
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
        {caption ? (
          <View className="rounded-full bg-surface px-3 py-1.5">
            <Text variant="label" aria-live="polite" isTabular>
              {caption}
            </Text>
          </View>
        ) : null}
        {onShare ? (
          <IconButton
            icon={Share}
            label={t('actions.share')}
            isLoading={isSharing}
            onPress={onShare}
          />
        ) : (
          <View className="w-11" />
        )}
      </View>
    </View>
  );
}
