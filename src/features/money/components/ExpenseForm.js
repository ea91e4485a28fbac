import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '../../../files/PhotoGrid';
import { createDecimalRules, createTextRules } from '../../../lib/formRules';
import { goBack } from '../../../lib/navigation';
import { formatMoneyInput, parseMoneyInput } from '../../../lib/numberInput';
import { useCurrency, useToday } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { Button, IconButton } from '../../../ui/controls/Button';
import { SwitchRow } from '../../../ui/forms/SwitchRow';
import { useAction } from '../../../ui/controls/useAction';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { DateField } from '../../../ui/forms/DateField';
import { EditorNotices } from '../../../ui/forms/EditorNotices';
import { Field } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';
import { useEditor } from '../../../ui/forms/useEditor';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showToast } from '../../../ui/overlays/Toast';
import { createExpense, deleteExpense, fetchExpense, updateExpense } from '../api';
import { CATEGORY_ICONS } from '../categories';

/** @type {import('../../../ui/forms/useEditor').Resource} */
const EXPENSE_RESOURCE = {
  buildValues: (expense) => ({
    amount: formatMoneyInput(expense.amount),
    description: expense.description ?? '',
    spentOn: expense.spentOn,
    category: expense.category ?? 'supplies',
    isMonthly: expense.isMonthly ?? false,
    receipts: expense.receiptId ? [{ id: expense.receiptId, url: expense.receiptUrl }] : [],
  }),
  buildBody: ({ amount, receipts, ...values }) => ({
    ...values,
    amount: parseMoneyInput(amount).value,
    receiptId: receipts[0]?.id ?? null,
  }),
  create: createExpense,
  update: updateExpense,
  fetch: fetchExpense,
};

function MonthlyRow({ control, expense }) {
  const { t } = useTranslation('money');
  const { field } = useController({ control, name: 'isMonthly' });
  if (expense.hasLaterMonth) return <Notice tone="info" message={t('expense.earlierMonth')} />;
  return (
    <RowGroup>
      <SwitchRow
        label={t('expense.monthly')}
        hint={t(expense.isMonthly ? 'expense.monthlyHint' : 'expense.startMonthlyHint')}
        value={field.value}
        onChangeText={field.onChange}
      />
    </RowGroup>
  );
}

/** `expense` has no `id` while it is new. */
export function ExpenseForm({ expense, query }) {
  const { t } = useTranslation('money');
  const [currency, today] = [useCurrency(expense), useToday()];
  const editor = useEditor(EXPENSE_RESOURCE, expense);
  const { control } = editor.form;
  const { field: receipts } = useController({ control, name: 'receipts' });
  const [isUploading, setIsUploading] = useState(false);

  function closeForm(message) {
    showToast(message);
    editor.allowLeaving();
    goBack('/orders?tab=money');
  }

  async function saveExpense(values) {
    await editor.save(values);
    closeForm(t('expense.saved'));
  }

  const deletion = useAction(
    async () => {
      await deleteExpense(expense.id);
      closeForm(t('expense.deleted'));
    },
    {
      getConfirmation: () => ({
        title: t('expense.deleteTitle', { description: expense.description }),
        message: t(expense.isMonthly ? 'expense.deleteMonthly' : 'expense.deleteMessage'),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      }),
    },
  );

  return (
    <>
      <ScreenHeader
        hasBack
        overline={t('title')}
        title={t(expense.id ? 'expense.title' : 'expense.new')}
      >
        {expense.id ? (
          <IconButton
            icon={Trash2}
            label={t('actions.delete')}
            isWrite
            isLoading={deletion.isRunning}
            onPress={() => deletion.run()}
          />
        ) : null}
      </ScreenHeader>
      <EditorNotices editor={editor} query={query} />
      <ScreenScroll className="gap-3">
        <FormField
          control={control}
          name="amount"
          rules={createDecimalRules({ ...currency.limits, isPositive: true })}
          label={t('expense.amount')}
          prefix={currency.symbol}
          inputMode="decimal"
          autoFocus={!expense.id}
        />
        <FormField
          control={control}
          name="description"
          rules={createTextRules({ maxLength: 80 })}
          label={t('expense.description')}
        />
        <ChoiceField
          control={control}
          name="category"
          label={t('expense.category')}
          options={Object.keys(CATEGORY_ICONS).map((value) => ({
            value,
            label: t(`categories.${value}`),
          }))}
        />
        <FormField
          as={DateField}
          control={control}
          name="spentOn"
          label={t('expense.date')}
          maximumDate={today}
        />
        <MonthlyRow control={control} expense={expense} />
        <Field label={t('expense.receipt')}>
          <PhotoGrid
            photos={receipts.value}
            maxCount={1}
            onChange={receipts.onChange}
            onUploadingChange={setIsUploading}
          />
        </Field>
      </ScreenScroll>
      <Footer error={editor.errors.root?.message}>
        <Button
          title={t('actions.save')}
          disabled={isUploading}
          className="flex-1"
          {...editor.getSubmitProps('save', saveExpense)}
        />
      </Footer>
    </>
  );
}
