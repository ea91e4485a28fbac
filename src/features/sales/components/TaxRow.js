import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseDecimalInput } from '../../../lib/numberInput';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { TaxFields } from '../../atelier/components/TaxFields';
import { formatTaxName } from '../labels';
import { FormSheet } from '../../../ui/forms/FormSheet';

const FIELD_NAMES = ['taxPct', 'taxLabel', 'isTaxIncluded', 'isShippingTaxed'];

export function TaxRow({ form }) {
  const { t } = useTranslation('sales');
  const [isOpen, setIsOpen] = useState(false);
  const [taxPct, taxLabel, isTaxIncluded, isShippingTaxed] = useWatch({
    control: form.control,
    name: FIELD_NAMES,
  });
  const rate = parseDecimalInput(taxPct).value;
  const name = Number(rate) ? formatTaxName({ taxLabel, taxPct: rate }) : null;

  function saveTax(values) {
    for (const fieldName of FIELD_NAMES) {
      form.setValue(fieldName, values[fieldName], { shouldDirty: true });
    }
  }

  return (
    <>
      <Row
        title={t('tax.title')}
        subtitle={name && t(isTaxIncluded ? 'tax.included' : 'tax.added', { name })}
        trailing={name ? null : <Text className="text-secondary">{t('tax.none')}</Text>}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <FormSheet
        visible={isOpen}
        title={t('tax.title')}
        submitLabel={t('actions.done')}
        createValues={() => ({ taxPct, taxLabel, isTaxIncluded, isShippingTaxed })}
        onSubmit={saveTax}
        onClose={() => setIsOpen(false)}
      >
        {({ control }) => <TaxFields control={control} />}
      </FormSheet>
    </>
  );
}
