import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '../../../lib/formRules';
import { goBack } from '../../../lib/navigation';
import { Button } from '../../../ui/controls/Button';
import { Footer, Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showToast } from '../../../ui/overlays/Toast';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';

/** The frame of a settings screen that saves one form and returns. `onSave` gets the edited fields only. */
export function SettingsForm({ form, title, savedMessage, isSaveDisabled, onSave, children }) {
  const { t } = useTranslation('settings');
  const { dirtyFields, errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  const submitForm = createSubmitHandler(form, async (values) => {
    const editedEntries = Object.entries(values).filter(([name]) => dirtyFields[name]);
    await onSave(Object.fromEntries(editedEntries));
    showToast(savedMessage);
    allowLeaving();
    goBack('/settings');
  });

  return (
    <Screen>
      <ScreenHeader hasBack overline={t('title')} title={title} />
      <ScreenScroll className="gap-4">{children}</ScreenScroll>
      <Footer error={errors.root?.message}>
        <Button
          title={t('actions.save')}
          isWrite
          disabled={isSaveDisabled}
          isLoading={isSubmitting}
          className="flex-1"
          onPress={submitForm}
        />
      </Footer>
    </Screen>
  );
}
