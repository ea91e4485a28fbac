import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../../lib/formRules';
import { FormField } from '../../../ui/forms/FormField';
import { Row } from '../../../ui/content/Row';
import { FormSheet } from '../../../ui/forms/FormSheet';

/** With `isWrite`, `onChangeText` saves to the server and may reject. */
export function NotesRow({ label, value, placeholder, isWrite, onChangeText }) {
  const { t } = useTranslation('sales');
  const title = label ?? t('notes');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={title}
        subtitle={value || placeholder}
        subtitleLines={4}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <FormSheet
        visible={isOpen}
        title={title}
        submitLabel={t(isWrite ? 'actions.save' : 'actions.done')}
        isWrite={isWrite}
        createValues={() => ({ notes: value ?? '' })}
        onSubmit={({ notes }) => onChangeText(notes.trim())}
        onClose={() => setIsOpen(false)}
      >
        {({ control }) => (
          <FormField
            control={control}
            name="notes"
            rules={createTextRules({ maxLength: 8000, isOptional: true })}
            aria-label={title}
            hint={placeholder}
            multiline
            autoFocus
          />
        )}
      </FormSheet>
    </>
  );
}
