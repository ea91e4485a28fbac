import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../../lib/formRules';
import { useCurrency } from '../../../session/store';
import { FormField } from '../../../ui/forms/FormField';

export function buildPaymentValues(atelier) {
  return {
    paymentUrl: atelier.paymentUrl ?? '',
    pixKey: atelier.pixKey ?? '',
    pixCity: atelier.pixCity ?? '',
  };
}

/** The payment link and, for a member who charges in reais, the Pix key. */
export function PaymentFields({ control }) {
  const { t } = useTranslation('atelier');
  const hasPix = useCurrency().code === 'BRL';
  return (
    <>
      <FormField
        control={control}
        name="paymentUrl"
        rules={createTextRules({ maxLength: 500, isOptional: true })}
        label={t('paymentUrl')}
        hint={t('paymentUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {hasPix ? (
        <>
          <FormField
            control={control}
            name="pixKey"
            rules={createTextRules({ maxLength: 77, isOptional: true })}
            label={t('pixKey')}
            hint={t('pixKeyHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="pixCity"
            rules={createTextRules({ maxLength: 80, isOptional: true })}
            label={t('pixCity')}
            autoCapitalize="words"
          />
        </>
      ) : null}
    </>
  );
}
