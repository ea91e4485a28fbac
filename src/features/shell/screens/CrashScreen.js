import * as SplashScreen from 'expo-splash-screen';
import Spool from 'lucide-react-native/icons/spool';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { eraseCache } from '../../../api/persistence';
import { EmptyState } from '../../../ui/content/EmptyState';

/** The root error boundary. It renders outside the root layout's providers. */
export function CrashScreen({ error }) {
  const { t } = useTranslation();
  const { cacheStorage, crashReporter, system } = useAdapters();

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.recordError(error);
    // If restored data caused the crash, it would cause another after the restart.
    eraseCache(cacheStorage).catch(() => null);
  }, [cacheStorage, crashReporter, error]);

  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon={Spool}
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ title: t('states.restart'), onPress: () => system.restartApp() }}
      />
    </View>
  );
}
