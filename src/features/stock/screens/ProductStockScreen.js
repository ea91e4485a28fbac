import { useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useProduct } from '../../products/api';
import { ShortcutTile } from '../../../ui/controls/ShortcutTile';
import { recordBatch, recordCount, useMovements } from '../api';
import { MovementList } from '../components/MovementList';
import { QuantitySheet } from '../components/QuantitySheet';
import { StockCard } from '../components/StockCard';

const TILE_ICONS = { batch: Layers, count: Ruler };

function ProductStock({ product, movements }) {
  const { t } = useTranslation('stock');
  const [openKind, setOpenKind] = useState(null);
  const { id, name, onHand, batchUnit: unit } = product;
  // An uncounted product keeps no pieces, so its order would take the batch's supplies again.
  const kinds = onHand === null ? ['count'] : Object.keys(TILE_ICONS);
  const sheetProps = { name, unit, onClose: () => setOpenKind(null) };

  return (
    <>
      <MovementList
        query={movements}
        unit={unit}
        emptyMessage={t('uncountedProduct')}
        header={
          <>
            <StockCard onHand={onHand} unit={unit} />
            <View className="flex-row gap-2.5">
              {kinds.map((kind) => (
                <ShortcutTile
                  key={kind}
                  icon={TILE_ICONS[kind]}
                  label={t(`${kind}.title`)}
                  isWrite
                  onPress={() => setOpenKind(kind)}
                />
              ))}
            </View>
          </>
        }
      />
      <QuantitySheet
        {...sheetProps}
        kind="count"
        visible={openKind === 'count'}
        onSubmit={(body) => recordCount('products', id, body)}
      />
      <QuantitySheet
        {...sheetProps}
        kind="batch"
        visible={openKind === 'batch'}
        initialQty={product.batchSize}
        onSubmit={(body) => recordBatch(id, body)}
      />
    </>
  );
}

export function ProductStockScreen() {
  const { t } = useTranslation('supplies');
  const { id } = useLocalSearchParams();
  const query = useProduct(id);
  const movements = useMovements('products', id);
  const refetch = () => Promise.all([query.refetch(), movements.refetch()]);
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('stock.title')} title={query.data?.name ?? ''} />
      <QueryView query={query}>
        {(product) => <ProductStock product={product} movements={{ ...movements, refetch }} />}
      </QueryView>
    </Screen>
  );
}
