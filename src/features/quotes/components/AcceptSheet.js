import { useTranslation } from 'react-i18next';

import { queryKeys } from '../../../api/queryKeys';
import { useToday } from '../../../session/store';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { waitUntilModalsClosed } from '../../../ui/overlays/modalStack';
import { showToast } from '../../../ui/overlays/Toast';
import { getDefaultDueDate } from '../../sales/saleForm';
import { FormSheet } from '../../../ui/forms/FormSheet';
import { acceptQuote } from '../api';
import { calculateSelectionTotal } from '../options';
import { OptionsField } from './OptionsField';

export function AcceptSheet({ quote, currency, visible, onAccepted, onClose }) {
  const { t } = useTranslation('quotes');
  const today = useToday();
  const hasDeliveryDate = Boolean(quote.deliveryDate) && quote.deliveryDate >= today;

  async function createOrder(values) {
    const order = await acceptQuote(quote.id, values);
    onClose();
    await waitUntilModalsClosed();
    // The first answer's selection stands, and the client may have answered meanwhile.
    const expectedTotal = calculateSelectionTotal(quote, values.selectedItemIds, currency);
    const isExpected = Number(order.total) === Number(expectedTotal);
    showToast(t(isExpected ? 'accept.done' : 'accept.otherOptions'));
    onAccepted(order.id);
  }

  return (
    <FormSheet
      visible={visible}
      overline={quote.clientName}
      title={t('accept.title')}
      submitLabel={t('accept.confirm')}
      isWrite
      sourceKey={queryKeys.quotes.detail(quote.id)}
      createValues={() => ({
        dueDate: hasDeliveryDate ? quote.deliveryDate : getDefaultDueDate(today),
        selectedItemIds: [],
      })}
      onSubmit={createOrder}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <OptionsField control={control} quote={quote} currency={currency} />
          <FormField
            as={DateField}
            control={control}
            name="dueDate"
            label={t('accept.dueDate')}
            minimumDate={today}
          />
        </>
      )}
    </FormSheet>
  );
}
