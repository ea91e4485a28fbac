import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../lib/navigation';
import { Button } from '../../../ui/controls/Button';
import { Deferred } from '../../../ui/layout/Deferred';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { waitUntilModalsClosed } from '../../../ui/overlays/modalStack';
import { showToast } from '../../../ui/overlays/Toast';
import { EditorNotices } from '../../../ui/forms/EditorNotices';
import { useEditor } from '../../../ui/forms/useEditor';
import { createSupply, fetchSupply, listRepricedProducts, updateSupply } from '../api';
import { buildSupplyBody, buildSupplyValues, isSamePurchase } from '../supplyForm';
import { useSupplyFilters } from '../useSupplyFilters';
import { DeleteSupplyButton } from './DeleteSupplyButton';
import { PriceChangesSheet } from './PriceChangesSheet';
import { PriceHistory } from './PriceHistory';
import { StockLink } from './StockLink';
import { SupplyFields } from './SupplyFields';
import { UnitCostCard } from './UnitCostCard';
import { UsageSection } from './UsageSection';

/** @type {import('../../../ui/forms/useEditor').Resource} */
const SUPPLY_RESOURCE = {
  buildValues: buildSupplyValues,
  buildBody: buildSupplyBody,
  fieldGroups: [['unit', 'purchaseQty']],
  create: createSupply,
  update: updateSupply,
  fetch: fetchSupply,
};

// Memoized, because `useForm` renders the editor again on mount and on each change of its state.
const SupplySections = memo(function SupplySections({ form, supply }) {
  return (
    <ScreenScroll>
      <UnitCostCard control={form.control} history={supply?.history} />
      {supply ? <StockLink supply={supply} /> : null}
      <SupplyFields form={form} supply={supply} />
      {supply ? (
        <Deferred>
          {supply.productCount > 0 ? <UsageSection supply={supply} control={form.control} /> : null}
          <PriceHistory history={supply.history} />
        </Deferred>
      ) : null}
    </ScreenScroll>
  );
});

/** Edits the data of `query`, or creates a supply without one. */
export function SupplyEditor({ query }) {
  const { t } = useTranslation('supplies');
  const supply = query?.data;
  const editor = useEditor(SUPPLY_RESOURCE, supply ?? {});
  const { form, errors, allowLeaving } = editor;
  const { clearFilters } = useSupplyFilters();
  const [repricedProducts, setRepricedProducts] = useState([]);

  function leaveWithToast(message) {
    allowLeaving();
    showToast(message);
    goBack('/pricing?tab=supplies');
  }

  async function saveSupply(values) {
    const saved = await editor.save(values);
    if (!supply) clearFilters();
    const isRepriced = supply?.productCount > 0 && !isSamePurchase(supply, saved);
    // The supply is saved even if this read fails, and the product list marks the same changes.
    const products = isRepriced ? await listRepricedProducts(saved.id).catch(() => []) : [];
    if (products.length > 0) setRepricedProducts(products);
    else leaveWithToast(t('form.saved'));
  }

  async function closeChanges() {
    setRepricedProducts([]);
    await waitUntilModalsClosed();
    leaveWithToast(t('form.saved'));
  }

  return (
    <>
      <ScreenHeader
        hasBack
        overline={t('form.overline')}
        title={supply?.name ?? t('form.newTitle')}
      >
        {supply ? (
          <DeleteSupplyButton supply={supply} onDeleted={() => leaveWithToast(t('delete.done'))} />
        ) : null}
      </ScreenHeader>
      <EditorNotices editor={editor} query={query} />
      <SupplySections form={form} supply={supply} />
      <Footer error={errors.root?.message}>
        <Button
          title={t('form.save')}
          {...editor.getSubmitProps('save', saveSupply)}
          className="flex-1"
        />
      </Footer>
      <PriceChangesSheet products={repricedProducts} onClose={closeChanges} />
    </>
  );
}
