import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDecimalRules, PERCENTAGE_LIMITS } from '../../../lib/formRules';
import { RowGroup } from '../../../ui/content/Card';
import { FieldError } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';
import { NumberCell } from '../../../ui/forms/NumberCell';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { DiscountField } from '../../sales/components/DiscountField';
import { DraftTotals } from './DraftTotals';

function PercentageRow(props) {
  return (
    <View>
      <Row title={props.label} trailing={<NumberCell suffix="%" placeholder="0" {...props} />} />
      <FieldError message={props.error} className="px-4 pb-3" />
    </View>
  );
}

export function DraftPrice({ control, currency }) {
  const { t } = useTranslation('quotes');
  return (
    <Section title={t('editor.price')}>
      <RowGroup>
        <DiscountField control={control} currency={currency} />
        <FormField
          as={PercentageRow}
          control={control}
          name="depositPct"
          rules={createDecimalRules({ ...PERCENTAGE_LIMITS, isOptional: true })}
          label={t('terms.deposit')}
        />
      </RowGroup>
      <DraftTotals control={control} currency={currency} />
    </Section>
  );
}
