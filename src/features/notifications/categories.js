import AtSign from 'lucide-react-native/icons/at-sign';
import Flag from 'lucide-react-native/icons/flag';

import { MODULES } from '../../session/modules';

export const CATEGORY_ICONS = {
  chat: MODULES.community.icon,
  mentions: AtSign,
  orders: MODULES.orders.icon,
  academy: MODULES.academy.icon,
  moderation: Flag,
};

export const SWITCHABLE_CATEGORIES = ['chat', 'mentions', 'orders', 'academy'];
