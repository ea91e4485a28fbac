import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../session/store';
import { Button } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { EditorNotices } from '../../../ui/forms/EditorNotices';
import { FormField } from '../../../ui/forms/FormField';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/content/Section';
import { calculateSaleTotals } from '../../sales/saleForm';
import { ClientField } from '../../sales/components/ClientField';
import { DateRow } from '../../sales/components/DateRow';
import { LinesField } from '../../sales/components/LinesField';
import { NotesRow } from '../../sales/components/NotesRow';
import { PriceFields } from '../../sales/components/PriceFields';
import { TotalsCard } from '../../sales/components/TotalsCard';

function OrderTotals({ control, currency }) {
  return (
    <TotalsCard totals={calculateSaleTotals(useWatch({ control }), currency)} currency={currency} />
  );
}

/** `children` are further rows, above the due date. */
export function OrderForm({
  editor,
  currency,
  canEditItems = true,
  submitLabel,
  onSaved,
  children,
}) {
  const { t } = useTranslation('orders');
  const { control } = editor.form;
  const { errors } = editor;
  const isSold = useWatch({ control, name: 'isDeliveredAndPaid' });
  const today = useToday();
  const footerError = errors.root ?? errors.clientName ?? errors.items ?? errors.dueDate;

  async function saveOrder(values) {
    const order = await editor.save(values);
    editor.allowLeaving();
    onSaved(order);
  }

  return (
    <>
      <EditorNotices editor={editor} />
      <ScreenScroll>
        <ClientField control={control} rules={{ required: t('form.clientMissing') }} />
        {canEditItems ? (
          <LinesField
            control={control}
            rules={{ required: t('form.itemsMissing') }}
            currency={currency}
          />
        ) : null}
        <Section title={t('detail.details')}>
          <RowGroup>
            {children}
            <FormField
              as={DateRow}
              control={control}
              name="dueDate"
              label={t(isSold ? 'form.soldOn' : 'dueDate')}
              maximumDate={isSold ? today : undefined}
            />
            <FormField
              as={NotesRow}
              control={control}
              name="notes"
              placeholder={t('sales:notesHint')}
            />
            <FormField
              as={NotesRow}
              control={control}
              name="privateNote"
              label={t('sales:privateNote')}
              placeholder={t('sales:privateNoteHint')}
            />
          </RowGroup>
        </Section>
        <Section title={t('sales:price')}>
          {canEditItems ? <PriceFields form={editor.form} currency={currency} /> : null}
          <OrderTotals control={control} currency={currency} />
        </Section>
      </ScreenScroll>
      <Footer error={footerError?.message}>
        <Button
          title={submitLabel}
          className="flex-1"
          {...editor.getSubmitProps('save', saveOrder)}
        />
      </Footer>
    </>
  );
}
