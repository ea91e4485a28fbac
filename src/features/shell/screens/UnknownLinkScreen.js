import { router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../ui/content/EmptyState';
import { Screen } from '../../../ui/layout/Screen';

export function UnknownLinkScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="flex-1 justify-center">
        <EmptyState
          icon={Link2Off}
          title={t('states.unknownLinkTitle')}
          message={t('states.unknownLinkMessage')}
          action={{ title: t('actions.goHome'), onPress: () => router.dismissTo('/') }}
        />
      </View>
    </Screen>
  );
}
