import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../../lib/formRules';
import { FormField } from '../../../ui/forms/FormField';
import { buildPaymentValues, PaymentFields } from './PaymentFields';

export function buildContactValues(atelier) {
  return {
    contact: atelier.contact ?? '',
    paymentInstructions: atelier.paymentInstructions ?? '',
    ...buildPaymentValues(atelier),
  };
}

/** How a client reaches the member, and how she pays. */
export function ContactFields({ control }) {
  const { t } = useTranslation('atelier');
  return (
    <>
      <FormField
        control={control}
        name="contact"
        rules={createTextRules({ maxLength: 200, isOptional: true })}
        label={t('contact')}
        placeholder={t('contactPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="paymentInstructions"
        rules={createTextRules({ maxLength: 4000, isOptional: true })}
        label={t('paymentInstructions')}
        placeholder={t('paymentPlaceholder')}
        multiline
      />
      <PaymentFields control={control} />
    </>
  );
}
