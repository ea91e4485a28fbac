import { router } from 'expo-router';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSearch } from '../../../session/search';
import { useCurrency, useToday } from '../../../session/store';
import { SwitchRow } from '../../../ui/forms/SwitchRow';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showToast } from '../../../ui/overlays/Toast';
import { PendingScreen } from '../../sales/components/PendingScreen';
import { getDefaultDueDate } from '../../sales/saleForm';
import { useSaleDefaults } from '../../sales/useSaleDefaults';
import { OrderForm } from '../components/OrderForm';
import { useOrderEditor } from '../useOrderEditor';

function NewOrderEditor({ defaults }) {
  const { t } = useTranslation('orders');
  const currency = useCurrency();
  const today = useToday();
  const search = useSearch('orders');
  const editor = useOrderEditor({ ...defaults, dueDate: getDefaultDueDate(today) });
  const { form } = editor;
  const { field: soldField } = useController({ control: form.control, name: 'isDeliveredAndPaid' });
  // A sale cannot be in the future, so today replaces such a date until the switch is off again.
  const replacedDateRef = useRef(null);

  function toggleSold(isSold) {
    soldField.onChange(isSold);
    const dueDate = form.getValues('dueDate');
    if (isSold) {
      replacedDateRef.current = dueDate > today ? dueDate : null;
      if (dueDate > today) form.setValue('dueDate', today);
      if (!form.getValues('clientName')) {
        form.setValue('clientName', t('form.walkInClient'), { shouldValidate: true });
      }
    } else if (replacedDateRef.current && dueDate === today) {
      form.setValue('dueDate', replacedDateRef.current);
    }
  }

  function openOrder(order) {
    showToast(t('form.created'));
    search.setText('');
    router.replace(`/orders/${order.id}`);
  }

  return (
    <Screen>
      <ScreenHeader overline={t('form.newOverline')} title={t('new')} hasBack />
      <OrderForm
        editor={editor}
        currency={currency}
        submitLabel={t(soldField.value ? 'form.recordSale' : 'form.create')}
        onSaved={openOrder}
      >
        <SwitchRow
          label={t('form.sold')}
          hint={t('form.soldHint')}
          value={soldField.value}
          onChangeText={toggleSold}
        />
      </OrderForm>
    </Screen>
  );
}

export function NewOrderScreen() {
  const { t } = useTranslation('orders');
  const { pendingQuery, defaults } = useSaleDefaults();
  if (pendingQuery) return <PendingScreen title={t('new')} query={pendingQuery} />;
  return <NewOrderEditor defaults={defaults} />;
}
