import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '../../../api/queryKeys';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useProduct } from '../../products/api';
import { recordBatch, recordCount, useMovements } from '../api';
import { MovementList } from '../components/MovementList';
import { QuantitySheet } from '../components/QuantitySheet';
import { StockActions } from '../components/StockActions';
import { StockCard } from '../components/StockCard';

function ProductStock({ product, movements }) {
  const { t } = useTranslation('stock');
  const [openKind, setOpenKind] = useState(null);
  const { id, name, onHand, batchSize, batchUnit: unit } = product;
  // An uncounted product keeps no pieces, so its order would take the batch's supplies again.
  const kinds = onHand === null ? ['count'] : ['batch', 'count'];
  const sheetProps = {
    name,
    unit,
    sourceKey: queryKeys.products.detail(id),
    onClose: () => setOpenKind(null),
  };

  return (
    <>
      <MovementList
        query={movements}
        unit={unit}
        emptyMessage={t('uncountedProduct')}
        header={
          <>
            <StockCard onHand={onHand} unit={unit} />
            <StockActions kinds={kinds} onSelect={setOpenKind} />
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
        initialQty={batchSize}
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
