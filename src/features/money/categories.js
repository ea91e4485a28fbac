import House from 'lucide-react-native/icons/house';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Percent from 'lucide-react-native/icons/percent';
import Receipt from 'lucide-react-native/icons/receipt';
import Scissors from 'lucide-react-native/icons/scissors';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';

/** In display order. */
export const CATEGORY_ICONS = {
  supplies: Scissors,
  bills: House,
  tools: Wrench,
  fees: Percent,
  shipping: Truck,
  marketing: Megaphone,
  other: Receipt,
};
