import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../../lib/formRules';
import { mergeText } from '../../../lib/mergeEdits';
import { FormField } from '../../../ui/forms/FormField';
import { Row } from '../../../ui/content/Row';
import { FormSheet } from '../../../ui/forms/FormSheet';

function buildValues(text) {
  return { notes: text ?? '' };
}

function mergeValues(base, edited, latest) {
  // A save whose response was lost has stored the trimmed text.
  if (edited.notes.trim() === latest.notes) return edited;
  return buildValues(mergeText(base.notes, edited.notes, latest.notes));
}

/** With `fetchText`, which resolves to the stored text, `onChangeText` saves it and may reject. */
export function NotesRow({ label, value, placeholder, fetchText, onChangeText }) {
  const { t } = useTranslation('sales');
  const title = label ?? t('notes');
  const isWrite = Boolean(fetchText);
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
        createValues={() => buildValues(value)}
        fetchValues={fetchText && (() => fetchText().then(buildValues))}
        mergeValues={mergeValues}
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
