import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../ui/content/Card';
import { RowValue } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { calculateLineAmount } from '../../../lib/totals';
import { CheckboxRow } from '../../../ui/forms/CheckboxRow';
import { Field } from '../../../ui/forms/Field';
import { calculateSelectionTotal } from '../options';

/** The optional items that `selectedItemIds` chooses among, and the total that follows. */
export function OptionsField({ control, quote, currency }) {
  const { t } = useTranslation('quotes');
  const { field } = useController({ control, name: 'selectedItemIds' });
  const options = quote.items
    .filter((line) => line.isOptional)
    .map((line) => ({ ...line, isSelected: field.value.includes(line.id) }));
  const total = calculateSelectionTotal(quote, field.value, currency);

  function toggleOption({ id, isSelected }) {
    field.onChange(isSelected ? field.value.filter((other) => other !== id) : [...field.value, id]);
  }

  return (
    <>
      {options.length > 0 ? (
        <Field label={t('accept.options')}>
          <RowGroup>
            {options.map((line) => (
              <CheckboxRow
                key={line.id}
                isChecked={line.isSelected}
                title={line.description}
                trailing={<RowValue value={currency.format(calculateLineAmount(line, currency))} />}
                onPress={() => toggleOption(line)}
              />
            ))}
          </RowGroup>
        </Field>
      ) : null}
      <Text className="text-secondary">
        {t('accept.message', { total: currency.format(total) })}
      </Text>
    </>
  );
}
