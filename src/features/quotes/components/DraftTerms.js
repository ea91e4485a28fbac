import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotosSection } from '../../../files/PhotosSection';
import { useToday } from '../../../session/store';
import { IconButton } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { AddFieldsRow } from '../../sales/components/AddFieldsRow';
import { DateRow } from '../../sales/components/DateRow';
import { NotesRow } from '../../sales/components/NotesRow';
import { useOptionalFields } from '../../sales/useOptionalFields';

const MAX_PHOTO_COUNT = 6;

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

export function DraftTerms({ control, onUploadingChange }) {
  const { t } = useTranslation('quotes');
  const today = useToday();
  const fields = useOptionalFields(control, {
    privateNote: t('sales:privateNote'),
    photos: t('photos.add'),
  });
  return (
    <>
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
          {fields.isShown('privateNote') ? (
            <FormField
              as={NotesRow}
              control={control}
              name="privateNote"
              label={t('sales:privateNote')}
              placeholder={t('sales:privateNoteHint')}
            />
          ) : null}
          {fields.hiddenLabels.length > 0 ? <AddFieldsRow {...fields} /> : null}
        </RowGroup>
      </Section>
      {fields.isShown('photos') ? (
        <PhotosSection
          control={control}
          title={t('photos.title')}
          hint={t('photos.hint', { maxCount: MAX_PHOTO_COUNT })}
          maxCount={MAX_PHOTO_COUNT}
          onUploadingChange={onUploadingChange}
        />
      ) : null}
    </>
  );
}
