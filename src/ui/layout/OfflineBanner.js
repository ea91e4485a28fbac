import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      role="alert"
      className="mx-4 my-1 min-h-9 flex-row items-center gap-2 rounded-bubble bg-warning-soft px-3.5 py-1"
    >
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="label" maxFontSizeMultiplier={1.6} className="flex-1 text-warning">
        {t('offline')}
      </Text>
    </View>
  );
}
