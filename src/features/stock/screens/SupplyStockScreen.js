import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '../../../api/queryKeys';
import { calculateUnitCost, formatUnitCost } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { AmountCardFigure } from '../../../ui/content/Card';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { updateSupply, useSupply } from '../../supplies/api';
import { recordCount, useMovements, usePurchases, useSupplyDemand } from '../api';
import { MovementList } from '../components/MovementList';
import { PurchaseList } from '../components/PurchaseList';
import { PurchaseSheet } from '../components/PurchaseSheet';
import { QuantitySheet } from '../components/QuantitySheet';
import { StockActions } from '../components/StockActions';
import { StockCard } from '../components/StockCard';

function SupplyOverview({ supply, neededQty, onOpenSheet }) {
  const { t } = useTranslation('stock');
  const unitCost = formatUnitCost(calculateUnitCost(supply), useCurrency());
  const kinds = supply.onHand === null ? ['purchase', 'count'] : ['purchase', 'count', 'minimum'];
  return (
    <>
      <StockCard
        onHand={supply.onHand}
        unit={supply.unit}
        neededQty={neededQty}
        minimumQty={supply.minimumQty}
        trailing={
          <AmountCardFigure label={t(`supplies:cost.per.${supply.unit}`)} value={unitCost} />
        }
      />
      <StockActions kinds={kinds} onSelect={onOpenSheet} />
    </>
  );
}

function SupplySheets({ supply, openKind, onClose }) {
  const { id, name, unit, purchaseQty, purchasePrice } = supply;
  const onePack = { supplyId: id, name, unit, qty: purchaseQty, price: purchasePrice };
  const sheetProps = { sourceKey: queryKeys.supplies.detail(id), onClose };
  return (
    <>
      <PurchaseSheet lines={openKind === 'purchase' ? [onePack] : []} {...sheetProps} />
      <QuantitySheet
        kind="count"
        visible={openKind === 'count'}
        name={name}
        unit={unit}
        onSubmit={(body) => recordCount('supplies', id, body)}
        {...sheetProps}
      />
      <QuantitySheet
        kind="minimum"
        visible={openKind === 'minimum'}
        name={name}
        unit={unit}
        initialQty={supply.minimumQty}
        onSubmit={({ qty }) => updateSupply(id, { minimumQty: qty })}
        {...sheetProps}
      />
    </>
  );
}

export function SupplyStockScreen() {
  const { t } = useTranslation('stock');
  const { id } = useLocalSearchParams();
  const query = useSupply(id);
  const demand = useSupplyDemand(id);
  const purchases = usePurchases(id);
  const movements = useMovements('supplies', id);
  const [openKind, setOpenKind] = useState(null);
  const refetch = () =>
    Promise.all([query, demand, purchases, movements].map((part) => part.refetch()));

  return (
    <Screen>
      <ScreenHeader hasBack overline={t('supplies:stock.title')} title={query.data?.name ?? ''} />
      <QueryView query={query}>
        {(supply) => (
          <>
            <MovementList
              query={{ ...movements, refetch }}
              unit={supply.unit}
              emptyMessage={t('uncountedSupply')}
              header={
                <>
                  <SupplyOverview
                    supply={supply}
                    neededQty={demand.data?.neededQty}
                    onOpenSheet={setOpenKind}
                  />
                  <PurchaseList supplyId={id} query={purchases} />
                </>
              }
            />
            <SupplySheets supply={supply} openKind={openKind} onClose={() => setOpenKind(null)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
