import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../../ui/forms/FormField';
import { Notice } from '../../../ui/content/Notice';
import { PasswordField } from '../../../ui/forms/TextField';
import { changePassword } from '../api';
import { SettingsForm } from '../components/SettingsForm';

const MIN_PASSWORD_LENGTH = 8;

export function PasswordScreen() {
  const { t } = useTranslation('settings');
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const lengthMessage = t('passwordChange.length', { count: MIN_PASSWORD_LENGTH });

  return (
    <SettingsForm
      form={form}
      title={t('passwordChange.title')}
      savedMessage={t('passwordChange.saved')}
      onSave={changePassword}
    >
      <FormField
        as={PasswordField}
        control={form.control}
        name="currentPassword"
        rules={{ required: t('validation.required') }}
        label={t('passwordChange.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        as={PasswordField}
        control={form.control}
        name="newPassword"
        rules={{
          required: lengthMessage,
          minLength: { value: MIN_PASSWORD_LENGTH, message: lengthMessage },
        }}
        label={t('passwordChange.new')}
        hint={lengthMessage}
        autoComplete="new-password"
        enterKeyHint="done"
      />
      <Notice tone="info" message={t('passwordChange.notice')} />
    </SettingsForm>
  );
}
