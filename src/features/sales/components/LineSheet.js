import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { createDecimalRules, createTextRules, QUANTITY_LIMITS } from '../../../lib/formRules';
import {
  formatDecimalInput,
  formatMoneyInput,
  parseDecimalInput,
  parseMoneyInput,
} from '../../../lib/numberInput';
import { RowGroup } from '../../../ui/content/Card';
import { Button } from '../../../ui/controls/Button';
import { FieldRow } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';
import { SwitchRow } from '../../../ui/forms/SwitchRow';
import { FormSheet } from '../../../ui/forms/FormSheet';

/** Edits `line`, and is closed without one. A line that is not on the list has no `onRemove`. */
export function LineSheet({ line, currency, canBeOptional, onSave, onRemove, onClose }) {
  const { t } = useTranslation('sales');
  return (
    <FormSheet
      visible={Boolean(line)}
      overline={line?.unitCost && t('lines.unitCost', { cost: currency.format(line.unitCost) })}
      title={t(onRemove ? 'lines.editTitle' : 'lines.addTitle')}
      submitLabel={t(onRemove ? 'actions.done' : 'lines.confirmAdd')}
      createValues={() => ({
        description: line.description,
        qty: formatDecimalInput(line.qty),
        unitPrice: formatMoneyInput(line.unitPrice),
        details: line.details ?? '',
        isOptional: line.isOptional ?? false,
      })}
      onSubmit={({ description, qty, unitPrice, details, isOptional }) =>
        onSave({
          ...line,
          description: description.trim(),
          qty: parseDecimalInput(qty).value,
          unitPrice: parseMoneyInput(unitPrice).value,
          details: details.trim() || null,
          ...(canBeOptional && { isOptional }),
        })
      }
      onClose={onClose}
    >
      {({ control, setFocus }) => (
        <>
          <FormField
            control={control}
            name="description"
            rules={createTextRules({ maxLength: 500 })}
            label={t('lines.description')}
            autoFocus={!line?.description}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('qty')}
          />
          <FieldRow>
            <FormField
              control={control}
              name="qty"
              rules={createDecimalRules(QUANTITY_LIMITS)}
              label={t('lines.quantity')}
              inputMode="decimal"
              selectTextOnFocus
            />
            <FormField
              control={control}
              name="unitPrice"
              rules={createDecimalRules(currency.limits)}
              label={t('lines.unitPrice')}
              prefix={currency.symbol}
              hint={
                line?.productId &&
                !line.unitPrice &&
                t('lines.otherCurrency', { currency: currency.code })
              }
              inputMode="decimal"
              selectTextOnFocus
            />
          </FieldRow>
          <FormField
            control={control}
            name="details"
            rules={createTextRules({ maxLength: 4000, isOptional: true })}
            label={t('lines.details')}
            placeholder={t('lines.detailsPlaceholder')}
            multiline
          />
          {canBeOptional ? (
            <RowGroup>
              <FormField
                as={SwitchRow}
                control={control}
                name="isOptional"
                label={t('lines.isOptional')}
                hint={t('lines.isOptionalHint')}
              />
            </RowGroup>
          ) : null}
          {onRemove ? (
            <Button title={t('lines.remove')} icon={Trash2} variant="danger" onPress={onRemove} />
          ) : null}
        </>
      )}
    </FormSheet>
  );
}
