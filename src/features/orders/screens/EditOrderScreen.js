import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../lib/navigation';
import { useCurrency } from '../../../session/store';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showToast } from '../../../ui/overlays/Toast';
import { useOrder } from '../api';
import { OrderForm } from '../components/OrderForm';
import { hasEditableItems } from '../orderRules';
import { useOrderEditor } from '../useOrderEditor';

function OrderEditor({ order }) {
  const { t } = useTranslation('orders');
  const currency = useCurrency(order);
  const editor = useOrderEditor(order);

  function closeEditor() {
    showToast(t('form.saved'));
    goBack(`/orders/${order.id}`);
  }

  return (
    <OrderForm
      editor={editor}
      currency={currency}
      canEditItems={hasEditableItems(order)}
      submitLabel={t('form.save')}
      onSaved={closeEditor}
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
