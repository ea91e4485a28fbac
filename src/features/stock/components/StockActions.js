import Bell from 'lucide-react-native/icons/bell';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShortcutTile } from '../../../ui/controls/ShortcutTile';

const ICONS_BY_KIND = { purchase: ShoppingBag, batch: Layers, count: Ruler, minimum: Bell };

/** A tile for each of `kinds`. `onSelect` gets the kind whose sheet should open. */
export function StockActions({ kinds, onSelect }) {
  const { t } = useTranslation('stock');
  return (
    <View className="flex-row gap-2.5">
      {kinds.map((kind) => (
        <ShortcutTile
          key={kind}
          icon={ICONS_BY_KIND[kind]}
          label={t(`${kind}.title`)}
          isWrite
          onPress={() => onSelect(kind)}
        />
      ))}
    </View>
  );
}
