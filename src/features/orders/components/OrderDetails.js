import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../session/store';
import { RowAvatar } from '../../../ui/content/Avatar';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { showToast } from '../../../ui/overlays/Toast';
import { formatSaleNumber } from '../../sales/labels';
import { DateRow } from '../../sales/components/DateRow';
import { NotesRow } from '../../sales/components/NotesRow';
import { useAction } from '../../../ui/controls/useAction';
import { fetchOrder, updateOrder } from '../api';

/** Saves the note `name` over the `version` that its sheet last compared it with. */
function OrderNoteRow({ order, name, onSave, ...props }) {
  const versionRef = useRef(null);

  async function fetchText() {
    const latest = await fetchOrder(order.id);
    versionRef.current = latest.version;
    return latest[name];
  }

  const saveText = (text) => onSave({ [name]: text, version: versionRef.current });
  return <NotesRow {...props} value={order[name]} fetchText={fetchText} onChangeText={saveText} />;
}

export function OrderDetails({ order, onContact }) {
  const { t } = useTranslation('orders');
  const today = useToday();

  async function saveChanges(changes) {
    await updateOrder(order.id, changes);
    showToast(t('form.saved'));
  }

  const rescheduling = useAction((dueDate) => saveChanges({ dueDate }));
  return (
    <Section title={t('detail.details')}>
      <RowGroup>
        <Row
          leading={<RowAvatar name={order.clientName} />}
          title={order.clientName}
          subtitle={order.clientContact ?? t('sales:client.noContact')}
          hasChevron
          onPress={onContact}
        />
        <DateRow
          label={t(order.isMarketSale ? 'form.soldOn' : 'dueDate')}
          maximumDate={order.isMarketSale ? today : undefined}
          value={order.dueDate}
          isWrite
          onChangeText={rescheduling.run}
        />
        <OrderNoteRow
          order={order}
          name="notes"
          placeholder={t('sales:notesHint')}
          onSave={saveChanges}
        />
        <OrderNoteRow
          order={order}
          name="privateNote"
          label={t('sales:privateNote')}
          placeholder={t('sales:privateNoteHint')}
          onSave={saveChanges}
        />
        {order.quoteId ? (
          <Row
            title={t('detail.quote', { number: formatSaleNumber(order.quoteNumber) })}
            hasChevron
            onPress={() => router.push(`/quotes/${order.quoteId}`)}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
