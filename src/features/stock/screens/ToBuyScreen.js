import { Fraction } from 'fraction.js';
import Share from 'lucide-react-native/icons/share';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { fetchCurrentData } from '../../../api/formSources';
import { queryKeys } from '../../../api/queryKeys';
import { findLatest } from '../../../lib/findLatest';
import { formatQuantity } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { AmountCard, AmountCardFigure } from '../../../ui/content/Card';
import { EmptyState } from '../../../ui/content/EmptyState';
import { Button, IconButton } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';
import { PagedList } from '../../../ui/layout/PagedList';
import { Footer, Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useShoppingList } from '../../supplies/api';
import { recordCount } from '../api';
import { PurchaseSheet } from '../components/PurchaseSheet';
import { QuantitySheet } from '../components/QuantitySheet';
import { formatPacks, ShoppingRow, UncountedRow } from '../components/ShoppingRow';

function listRows({ items, uncounted }) {
  return [
    ...items.map((item) => ({ ...item, section: item.dueDate ? 'forOrders' : 'runningLow' })),
    ...uncounted.map((item) => ({ ...item, section: 'uncounted' })),
  ].map((row) => ({ ...row, id: row.supplyId }));
}

function buildPurchaseLine({ supplyId, name, unit, purchaseQty, packCount, estimatedCost }) {
  const qty = new Fraction(purchaseQty).mul(packCount);
  return { supplyId, name, unit, qty, price: estimatedCost };
}

function TotalCard({ list: { estimatedCost, orderCount } }) {
  const { t } = useTranslation('stock');
  const orders = t('toBuy.orders', { count: orderCount });
  return (
    <AmountCard
      overline={t('toBuy.about')}
      amount={useCurrency().format(estimatedCost)}
      trailing={orderCount > 0 ? <AmountCardFigure label={t('toBuy.for')} value={orders} /> : null}
    />
  );
}

function ShareButton({ list: { items, uncounted } }) {
  const { t } = useTranslation('stock');
  const { sharing } = useAdapters();
  const describeNeed = ({ name, neededQty, unit }) => `${name}: ${formatQuantity(neededQty, unit)}`;
  const textSharing = useAction(() => {
    const lines = [t('supplies:stock.toBuy')];
    lines.push(...items.map((item) => `${item.name}: ${formatPacks(item)}`));
    if (uncounted.length > 0) lines.push('', t('toBuy.uncounted'), ...uncounted.map(describeNeed));
    return sharing.shareText(lines.join('\n'));
  });
  return <IconButton icon={Share} label={t('toBuy.share')} onPress={() => textSharing.run()} />;
}

export function ToBuyScreen() {
  const { t } = useTranslation('stock');
  const query = useShoppingList();
  const [selectedIds, setSelectedIds] = useState([]);
  // A copy, so that a refetch of the list does not change the open sheet.
  const [purchaseLines, setPurchaseLines] = useState([]);
  const [countedItem, setCountedItem] = useState(null);
  const list = query.data;
  const rows = list && listRows(list);
  const sourceKey = queryKeys.supplies.shoppingList;
  const isSelectedItem = ({ supplyId }) => selectedIds.includes(supplyId);
  const selectedItems = list?.items.filter(isSelectedItem) ?? [];
  const purchaseOpening = useAction(async () => {
    const { items } = await fetchCurrentData(sourceKey);
    setPurchaseLines(items.filter(isSelectedItem).map(buildPurchaseLine));
  });

  function toggleItem(id) {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function renderRow(row) {
    if (row.section === 'uncounted') {
      return <UncountedRow item={row} onCount={() => setCountedItem(row)} />;
    }
    const isSelected = selectedIds.includes(row.id);
    return <ShoppingRow item={row} isSelected={isSelected} onPress={() => toggleItem(row.id)} />;
  }

  return (
    <Screen>
      <ScreenHeader hasBack overline={t('modules.pricing')} title={t('supplies:stock.toBuy')}>
        {rows?.length ? <ShareButton list={list} /> : null}
      </ScreenHeader>
      <PagedList
        query={query}
        items={rows}
        header={list?.items.length ? <TotalCard list={list} /> : null}
        getSection={({ section }) => ({ title: t(`toBuy.${section}`) })}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon={ShoppingBag}
            title={t('toBuy.emptyTitle')}
            message={t('toBuy.emptyMessage')}
          />
        }
      />
      {selectedItems.length > 0 ? (
        <Footer>
          <Button
            title={t('toBuy.record', { count: selectedItems.length })}
            isWrite
            isLoading={purchaseOpening.isRunning}
            onPress={() => purchaseOpening.run()}
            className="flex-1"
          />
        </Footer>
      ) : null}
      <PurchaseSheet
        lines={purchaseLines}
        onRecorded={() => setSelectedIds([])}
        onClose={() => setPurchaseLines([])}
      />
      <QuantitySheet
        kind="count"
        visible={countedItem !== null}
        name={countedItem?.name}
        unit={findLatest(rows, countedItem)?.unit}
        sourceKey={sourceKey}
        onSubmit={(body) => recordCount('supplies', countedItem.supplyId, body)}
        onClose={() => setCountedItem(null)}
      />
    </Screen>
  );
}
