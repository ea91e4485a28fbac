import House from 'lucide-react-native/icons/house';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { MODULES, openUpgradeNotice } from '../../../session/modules';
import { useMember } from '../../../session/store';
import { TabBar } from '../../../ui/controls/TabBar';
import { useUnreadChatCount } from '../../chat/api';

const TAB_MODULES = ['pricing', 'quotes', 'orders', 'community'];

/** Memoized, since the navigator renders three times for each change of tab. */
export const ModuleTabBar = memo(function ModuleTabBar({ activeName, navigation }) {
  const { t } = useTranslation();
  const { plan } = useMember();
  const unreadChatCount = useUnreadChatCount();

  function buildTab(name, icon, title) {
    const onPress = () => navigation.navigate(name);
    return { name, icon, title, label: title, isActive: name === activeName, onPress };
  }

  function buildModuleTab(module) {
    const tab = buildTab(module, MODULES[module].icon, t(`modules.${module}`));
    if (!plan.modules.includes(module)) {
      const label = t('tabs.locked', { name: tab.title });
      return { ...tab, label, isLocked: true, onPress: () => openUpgradeNotice(module) };
    }
    if (module === 'community' && unreadChatCount > 0) {
      const label = t('tabs.unread', { name: tab.title, count: unreadChatCount });
      return { ...tab, label, hasDot: true };
    }
    return tab;
  }

  return (
    <TabBar
      tabs={[buildTab('index', House, t('modules.home')), ...TAB_MODULES.map(buildModuleTab)]}
    />
  );
});
