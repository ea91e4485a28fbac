import Bell from 'lucide-react-native/icons/bell';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnconfirmed } from '../../../api/persistence';
import { ShortcutTile } from '../../../ui/controls/ShortcutTile';

const ICONS_BY_KIND = { purchase: ShoppingBag, batch: Layers, count: Ruler, minimum: Bell };

/**
 * A tile for each of `kinds`. `onSelect` gets the kind whose sheet should open. The sheets copy
 * the unit and price in `query`, so the tiles are disabled while those may be outdated.
 */
export function StockActions({ query, kinds, onSelect }) {
  const { t } = useTranslation('stock');
  return (
    <View className="flex-row gap-2.5">
      {kinds.map((kind) => (
        <ShortcutTile
          key={kind}
          icon={ICONS_BY_KIND[kind]}
          label={t(`${kind}.title`)}
          isWrite
          disabled={isUnconfirmed(query)}
          onPress={() => onSelect(kind)}
        />
      ))}
    </View>
  );
}
