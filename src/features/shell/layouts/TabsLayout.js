import { Tabs } from 'expo-router/js-tabs';

import { BottomOverlayContext } from '../../../ui/layout/Screen';
import { useTabBarClearance } from '../../../ui/controls/TabBar';
import { renderGatedScreen } from '../../plans/components/RequireModule';
import { ModuleTabBar } from '../components/ModuleTabBar';

export function TabsLayout() {
  return (
    <BottomOverlayContext value={useTabBarClearance()}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={renderGatedScreen}
        tabBar={({ state, navigation }) => (
          <ModuleTabBar activeName={state.routes[state.index].name} navigation={navigation} />
        )}
      />
    </BottomOverlayContext>
  );
}
