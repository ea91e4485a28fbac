import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '../../../lib/formRules';
import { useRecordId } from '../../../lib/useRecordId';
import { useCurrency, useToday } from '../../../session/store';
import { Row } from '../../../ui/content/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Switch } from '../../../ui/controls/Switch';
import { showToast } from '../../../ui/overlays/Toast';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { buildSaleBody, buildSaleValues, getDefaultDueDate } from '../../sales/saleForm';
import { createOrder } from '../api';
import { OrderForm } from '../components/OrderForm';

export function NewOrderScreen() {
  const { t } = useTranslation('orders');
  const id = useRecordId();
  const currency = useCurrency();
  const today = useToday();
  const form = useForm({
    defaultValues: {
      ...buildSaleValues({}),
      dueDate: getDefaultDueDate(today),
      isDeliveredAndPaid: false,
    },
  });
  const { field: soldField } = useController({ control: form.control, name: 'isDeliveredAndPaid' });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  function toggleSold(isSold) {
    soldField.onChange(isSold);
    form.setValue('dueDate', isSold ? today : getDefaultDueDate(today));
    if (isSold && !form.getValues('clientName')) {
      form.setValue('clientName', t('form.walkInClient'), { shouldValidate: true });
    }
  }

  const saveOrder = createSubmitHandler(form, async (values) => {
    const { dueDate, isDeliveredAndPaid } = values;
    await createOrder({ ...buildSaleBody(values), id, dueDate, isDeliveredAndPaid });
    showToast(t('form.created'));
    allowLeaving();
    router.replace(`/orders/${id}`);
  });

  return (
    <Screen>
      <ScreenHeader overline={t('form.newOverline')} title={t('new')} hasBack />
      <OrderForm
        form={form}
        currency={currency}
        submitLabel={t(soldField.value ? 'form.recordSale' : 'form.create')}
        onSubmit={saveOrder}
      >
        <Row
          title={t('form.sold')}
          subtitle={t('form.soldHint')}
          trailing={<Switch label={t('form.sold')} value={soldField.value} onChange={toggleSold} />}
        />
      </OrderForm>
    </Screen>
  );
}
