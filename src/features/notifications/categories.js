import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';

import { MODULES } from '../../session/modules';

export const CATEGORY_ICONS = {
  chat: MODULES.community.icon,
  mentions: AtSign,
  orders: MODULES.orders.icon,
  academy: MODULES.academy.icon,
  announcements: Megaphone,
  moderation: Flag,
  membership: CalendarClock,
  mail: Mail,
};

// `mail` is not a category of notifications: it says whether the unread ones are mailed.
export const SWITCHABLE_CATEGORIES = [
  'chat',
  'mentions',
  'orders',
  'academy',
  'announcements',
  'mail',
];
