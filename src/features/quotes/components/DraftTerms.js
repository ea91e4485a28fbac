import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDecimalRules, PERCENTAGE_LIMITS } from '../../../lib/formRules';
import { useToday } from '../../../session/store';
import { IconButton } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { DateField } from '../../../ui/DateField';
import { FieldError } from '../../../ui/Field';
import { FormField } from '../../../ui/FormField';
import { NumberCell } from '../../../ui/NumberCell';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { DateRow } from '../../sales/components/DateRow';
import { DiscountField } from '../../sales/components/DiscountField';
import { NotesRow } from '../../sales/components/NotesRow';

function PercentageRow(props) {
  return (
    <View>
      <Row title={props.label} trailing={<NumberCell suffix="%" placeholder="0" {...props} />} />
      <FieldError message={props.error} className="px-4 pb-3" />
    </View>
  );
}

function OptionalDateRow({ clearLabel, ...props }) {
  return (
    <Row
      title={props.label}
      className="gap-1"
      trailing={
        <>
          {props.value ? (
            <IconButton
              icon={X}
              label={clearLabel}
              variant="plain"
              className="-my-1"
              onPress={() => props.onChangeText('')}
            />
          ) : null}
          <DateField isCompact {...props} />
        </>
      }
    />
  );
}

export function DraftTerms({ control, currency }) {
  const { t } = useTranslation('quotes');
  const today = useToday();
  return (
    <Section title={t('terms.title')}>
      <RowGroup>
        <DiscountField control={control} currency={currency} />
        <FormField
          as={PercentageRow}
          control={control}
          name="depositPct"
          rules={createDecimalRules({ ...PERCENTAGE_LIMITS, isOptional: true })}
          label={t('terms.deposit')}
        />
        <FormField
          as={DateRow}
          control={control}
          name="validUntil"
          label={t('terms.validUntil')}
          minimumDate={today}
        />
        <FormField
          as={OptionalDateRow}
          control={control}
          name="deliveryDate"
          label={t('terms.delivery')}
          clearLabel={t('terms.clearDelivery')}
          placeholder={t('sales:optional')}
          minimumDate={today}
        />
        <FormField
          as={NotesRow}
          control={control}
          name="notes"
          placeholder={t('terms.notesPlaceholder')}
        />
      </RowGroup>
    </Section>
  );
}
