import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '../../../lib/formRules';
import { goBack } from '../../../lib/navigation';
import { useCurrency } from '../../../session/store';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showToast } from '../../../ui/overlays/Toast';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { buildSaleBody, buildSaleValues } from '../../sales/saleForm';
import { updateOrder, useOrder } from '../api';
import { OrderForm } from '../components/OrderForm';
import { isInProgress } from '../orderRules';

function OrderEditor({ order }) {
  const { t } = useTranslation('orders');
  const currency = useCurrency(order.currency);
  const form = useForm({ defaultValues: { ...buildSaleValues(order), dueDate: order.dueDate } });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const canEditItems = isInProgress(order);

  const saveOrder = createSubmitHandler(form, async (values) => {
    const { items, discount, ...details } = buildSaleBody(values);
    await updateOrder(order.id, {
      ...details,
      ...(canEditItems && { items, discount }),
      dueDate: values.dueDate,
    });
    showToast(t('form.saved'));
    allowLeaving();
    goBack(`/orders/${order.id}`);
  });

  return (
    <OrderForm
      form={form}
      currency={currency}
      canEditItems={canEditItems}
      submitLabel={t('form.save')}
      onSubmit={saveOrder}
    />
  );
}

export function EditOrderScreen() {
  const { t } = useTranslation('orders');
  const query = useOrder(useLocalSearchParams().id);
  return (
    <Screen>
      <ScreenHeader overline={query.data?.clientName} title={t('edit')} hasBack />
      <QueryView query={query}>{(order) => <OrderEditor order={order} />}</QueryView>
    </Screen>
  );
}
