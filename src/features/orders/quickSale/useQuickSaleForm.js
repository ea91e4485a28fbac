import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStoredChoice } from '../../../session/search';
import { useCurrency, useToday } from '../../../session/store';
import { useAction } from '../../../ui/controls/useAction';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { showToast } from '../../../ui/overlays/Toast';
import { buildSaleBody, buildSaleValues, calculateSaleTotals } from '../../sales/saleForm';
import { createOrder, deleteOrder } from '../api';
import { changeQuantity } from './cart';

/** One sale after another. `defaults` has her tax, which the prices include. */
export function useQuickSaleForm(defaults) {
  const { t } = useTranslation('quickSale');
  const [currency, today] = [useCurrency(), useToday()];
  const [lastMethod, setLastMethod] = useStoredChoice('quickSale:method', 'cash');
  const blankValues = buildSaleValues({ ...defaults, isTaxIncluded: true });
  const form = useForm({ defaultValues: { ...blankValues, method: lastMethod } });
  const values = useWatch({ control: form.control });
  // The same until the sale is stored or emptied, so that a retry stores one sale.
  const saleIdRef = useRef(null);
  const [lastSale, setLastSale] = useState(null);
  useUnsavedChangesGuard(values.items.length > 0);

  function startNextSale() {
    saleIdRef.current = null;
    form.reset({ ...blankValues, method: form.getValues('method') });
  }

  const selling = useAction(
    async () => {
      if (!(await form.trigger())) return;
      const { method, ...saleValues } = form.getValues();
      saleIdRef.current ??= randomUUID();
      const sale = await createOrder({
        ...buildSaleBody(saleValues),
        id: saleIdRef.current,
        clientName: t('orders:form.walkInClient'),
        dueDate: today,
        isDeliveredAndPaid: true,
        paymentMethod: method,
      });
      setLastSale(sale);
      setLastMethod(method);
      startNextSale();
    },
    { onError: null },
  );

  const undoing = useAction(async () => {
    await deleteOrder(lastSale.id);
    setLastSale(null);
    showToast(t('undone'));
  });

  function changeItem(item, difference) {
    if (selling.isRunning) return;
    const items = changeQuantity(form.getValues('items'), item, difference);
    // The next client's sale must not replace one whose response was lost, or take its discount.
    if (items.length === 0) startNextSale();
    else form.setValue('items', items);
  }

  const { total } = calculateSaleTotals(values, currency);
  return { form, lines: values.items, total, lastSale, selling, undoing, changeItem };
}
