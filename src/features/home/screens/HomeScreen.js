import { router, useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useMember } from '../../../session/store';
import { Avatar, getInitials } from '../../../ui/content/Avatar';
import { Logo } from '../../../ui/content/Brand';
import { IconButton } from '../../../ui/controls/Button';
import { QueryErrorNotice } from '../../../ui/layout/QueryView';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { Touchable } from '../../../ui/controls/Touchable';
import { useHome } from '../api';
import { FirstSteps } from '../components/FirstSteps';
import { Greeting } from '../components/Greeting';
import { ModuleGrid } from '../components/ModuleGrid';
import { PaymentsReceived } from '../components/PaymentsReceived';
import { UnreadNews } from '../components/UnreadNews';
import { UpNext } from '../components/UpNext';
import { isStarting } from '../firstSteps';

function refetchIfStale() {
  queryClient.refetchQueries({ queryKey: queryKeys.home, stale: true }, { cancelRefetch: false });
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const member = useMember();
  const query = useHome();
  const home = query.data;
  useFocusEffect(useCallback(() => refetchIfStale(), []));

  return (
    <Screen>
      <View className="flex-row items-center gap-2 px-5 py-3">
        <View className="flex-1">
          <Logo />
        </View>
        <IconButton
          icon={Bell}
          label={t(home?.hasUnreadNotifications ? 'unreadNotifications' : 'notifications')}
          hasDot={home?.hasUnreadNotifications}
          onPress={() => router.push('/notifications')}
        />
        <Touchable
          aria-label={t('settings', { initials: getInitials(member.displayName) })}
          onPress={() => router.push('/settings')}
        >
          <Avatar name={member.displayName} url={member.avatarUrl} tone="solid" />
        </Touchable>
      </View>
      <ScreenScroll onRefresh={query.refetch}>
        <Greeting home={home} />
        <QueryErrorNotice query={query} />
        {home && isStarting(home) ? <FirstSteps home={home} /> : null}
        <ModuleGrid home={home} />
        {home ? <UnreadNews news={home.news} /> : null}
        {home ? <UpNext home={home} /> : null}
        {home?.orders ? <PaymentsReceived orders={home.orders} /> : null}
      </ScreenScroll>
    </Screen>
  );
}
