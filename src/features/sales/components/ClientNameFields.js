import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../../lib/formRules';
import { FormField } from '../../../ui/forms/FormField';

/** The inputs of `clientName` and `clientContact`. */
export function ClientNameFields({ form, autoFocus }) {
  const { t } = useTranslation('sales');
  return (
    <>
      <FormField
        control={form.control}
        name="clientName"
        rules={createTextRules({ maxLength: 80 })}
        label={t('client.name')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('clientContact')}
      />
      <FormField
        control={form.control}
        name="clientContact"
        rules={createTextRules({ maxLength: 200, isOptional: true })}
        label={t('client.contact')}
        placeholder={t('optional')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
