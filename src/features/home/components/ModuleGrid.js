import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MODULES, openUpgradeNotice } from '../../../session/modules';
import { useMember } from '../../../session/store';
import { useUnreadChatCount } from '../../chat/api';
import { useShoppingList } from '../../supplies/api';
import { ModuleTile } from './ModuleTile';

// The Community tile counts unread chats, so it does not open the last segment.
const TILE_PATHS = { community: '/community?tab=chats' };

function getAcademyCaption(t, { courseCount, lessonCount, lessonNumber }) {
  if (lessonNumber) return t('tiles.lesson', { number: lessonNumber, total: lessonCount });
  return t('tiles.courses', { count: courseCount });
}

function getNetworkCaption(t, { isPublished, newRequestCount, weekViewCount }) {
  if (newRequestCount) return t('tiles.newRequests', { count: newRequestCount });
  return isPublished ? t('tiles.views', { count: weekViewCount }) : t('tiles.unpublished');
}

/** The shopping list is slow to compute, so it is requested after Home, and only if she counts stock. */
function usePricingCaption(pricing) {
  const { t } = useTranslation('home');
  const hasStock = Boolean(pricing?.hasCountedSupplies);
  const toBuyCount = useShoppingList({ enabled: hasStock }).data?.items.length;
  if (hasStock && toBuyCount) return t('tiles.toBuy', { count: toBuyCount });
  return pricing && t('tiles.products', { count: pricing.productCount });
}

/** Each module's `count` and `caption`. Before Home has loaded, only the fixed captions show. */
function useTileDetails({ pricing, quotes, orders, academy, network } = {}) {
  const { t } = useTranslation('home');
  const unreadChatCount = useUnreadChatCount();
  const pricingCaption = usePricingCaption(pricing);
  return {
    pricing: { caption: pricingCaption },
    quotes: { count: quotes?.openCount, caption: t('tiles.open') },
    orders: { count: orders?.dueThisWeekCount, caption: t('tiles.dueThisWeek') },
    community: { count: unreadChatCount, caption: t('tiles.unreadChats') },
    academy: { caption: academy && getAcademyCaption(t, academy) },
    network: {
      count: network?.newRequestCount || undefined,
      caption: network && getNetworkCaption(t, network),
    },
  };
}

export function ModuleGrid({ home }) {
  const { t } = useTranslation('home');
  const { modules } = useMember().plan;
  const details = useTileDetails(home);
  const allModules = Object.keys(MODULES);
  const openModules = allModules.filter((module) => modules.includes(module));
  const lockedModules = allModules.filter((module) => !modules.includes(module));

  return (
    <View className="flex-row flex-wrap gap-2">
      {openModules.map((module) => (
        <ModuleTile
          key={module}
          icon={MODULES[module].icon}
          title={t(`modules.${module}`)}
          {...details[module]}
          onPress={() => router.navigate(TILE_PATHS[module] ?? `/${module}`)}
        />
      ))}
      {lockedModules.map((module) => (
        <ModuleTile
          key={module}
          isLocked
          icon={MODULES[module].icon}
          title={t(`modules.${module}`)}
          caption={t('tiles.upgrade')}
          onPress={() => openUpgradeNotice(module)}
        />
      ))}
    </View>
  );
}
