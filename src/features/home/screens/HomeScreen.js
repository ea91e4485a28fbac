import { router, useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { getInitials } from '../../../lib/initials';
import { useHasModule, useMember } from '../../../session/store';
import { Avatar } from '../../../ui/content/Avatar';
import { Logo } from '../../../ui/content/Brand';
import { IconButton } from '../../../ui/controls/Button';
import { QueryErrorNotice } from '../../../ui/layout/QueryView';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { Touchable } from '../../../ui/controls/Touchable';
import { useHome } from '../api';
import { FirstSteps } from '../components/FirstSteps';
import { Greeting } from '../components/Greeting';
import { ModuleGrid } from '../components/ModuleGrid';
import { MonthCard } from '../components/MonthCard';
import { NextStepCard } from '../components/NextStepCard';
import { UnreadNews } from '../components/UnreadNews';
import { UpNext } from '../components/UpNext';
import { findNextStep, isStarting } from '../firstSteps';

function refetchIfStale() {
  queryClient.refetchQueries({ queryKey: queryKeys.home, stale: true }, { cancelRefetch: false });
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const member = useMember();
  const query = useHome();
  const home = query.data;
  const nextStep = home && findNextStep(home);
  const hasOrders = useHasModule('orders');
  useFocusEffect(useCallback(() => refetchIfStale(), []));

  return (
    <Screen>
      <View className="flex-row items-center gap-2 px-5 py-3">
        <View className="flex-1">
          <Logo />
        </View>
        {hasOrders ? (
          <IconButton
            icon={ShoppingBag}
            label={t('quickSale:title')}
            onPress={() => router.push('/orders/quick-sale')}
          />
        ) : null}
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
        {home?.money?.hasSales ? <MonthCard money={home.money} /> : null}
        {nextStep ? <NextStepCard step={nextStep} /> : null}
        {home && isStarting(home) ? <FirstSteps home={home} /> : null}
        <ModuleGrid home={home} />
        {home ? <UpNext home={home} /> : null}
        {home ? <UnreadNews news={home.news} /> : null}
      </ScreenScroll>
    </Screen>
  );
}
