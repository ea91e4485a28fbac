import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Package from 'lucide-react-native/icons/package';
import Scissors from 'lucide-react-native/icons/scissors';
import Store from 'lucide-react-native/icons/store';
import { create } from 'zustand';

/** The modules of a plan. Every route under one of `routeSegments` is gated by its module. */
export const MODULES = {
  pricing: { icon: Scissors, routeSegments: ['pricing', 'supplies', 'products'] },
  quotes: { icon: FileText, routeSegments: ['quotes', 'clients'] },
  orders: { icon: Package, routeSegments: ['orders', 'money', 'clients'] },
  community: {
    icon: MessagesSquare,
    routeSegments: ['community', 'chat', 'catalog', 'moderation'],
  },
  academy: { icon: GraduationCap, routeSegments: ['academy'] },
  network: { icon: Store, routeSegments: ['network'] },
};

/** The modules that open a route name such as `quotes/[id]`. Any one of them is enough. */
export function findRouteModules(routeName) {
  if (routeName === 'settings/pricing') return ['pricing'];
  const [segment] = routeName.split('/');
  return Object.keys(MODULES).filter((module) => MODULES[module].routeSegments.includes(segment));
}

export const useUpgradeNoticeStore = create(() => ({ module: null }));

export function openUpgradeNotice(module) {
  useUpgradeNoticeStore.setState({ module });
}

export function closeUpgradeNotice() {
  useUpgradeNoticeStore.setState({ module: null });
}
