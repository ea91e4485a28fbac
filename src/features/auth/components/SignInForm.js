import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { createTextRules, setSubmitError } from '../../../lib/formRules';
import { openWebPage } from '../../../lib/navigation';
import { signIn } from '../../../session/lifecycle';
import { Button, LinkButton } from '../../../ui/controls/Button';
import { FieldError } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';
import { PasswordField } from '../../../ui/forms/TextField';

export function SignInForm({ onInactive }) {
  const { t } = useTranslation('auth');
  const adapters = useAdapters();
  const form = useForm({ defaultValues: { username: '', password: '' } });
  const { errors, isSubmitting } = form.formState;
  const [isRetry, setIsRetry] = useState(false);

  const submitForm = form.handleSubmit(async (credentials) => {
    Keyboard.dismiss();
    try {
      await signIn(adapters, credentials);
    } catch (error) {
      setIsRetry(Boolean(error.isRetryable));
      if (error.code === 'inactive') onInactive(error);
      else setSubmitError(form, error);
    }
  });

  return (
    <View>
      <FormField
        control={form.control}
        name="username"
        rules={createTextRules({ maxLength: 100 })}
        label={t('username')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        className="mb-3.5"
      />
      <FormField
        as={PasswordField}
        control={form.control}
        name="password"
        rules={{ required: t('validation.required') }}
        label={t('password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <FieldError message={errors.root?.message} className="mt-2" />
      <LinkButton
        title={t('forgotPassword')}
        className="mb-1 self-end"
        onPress={() => openWebPage('/forgot-password')}
      />
      <Button
        title={t(isRetry ? 'actions.retry' : 'signIn')}
        isWrite
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </View>
  );
}
