import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../../session/store';
import { IconButton } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { DateRow } from '../../sales/components/DateRow';
import { NotesRow } from '../../sales/components/NotesRow';

function OptionalDateRow({ clearLabel, ...props }) {
  return (
    <Row
      title={props.label}
      trailing={
        <View className="flex-row items-center gap-1">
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
        </View>
      }
    />
  );
}

export function DraftTerms({ control }) {
  const { t } = useTranslation('quotes');
  const today = useToday();
  return (
    <Section title={t('terms.title')}>
      <RowGroup>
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
        <FormField
          as={NotesRow}
          control={control}
          name="privateNote"
          label={t('sales:privateNote')}
          placeholder={t('sales:privateNoteHint')}
        />
      </RowGroup>
    </Section>
  );
}
