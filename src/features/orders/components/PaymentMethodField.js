import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../ui/forms/ChoiceField';

const METHODS = ['cash', 'card', 'transfer', 'other'];

/** The form's `method`, which is null until one is chosen. */
export function PaymentMethodField({ control, currency }) {
  const { t } = useTranslation('orders');
  const methods = currency.code === 'BRL' ? ['pix', ...METHODS] : METHODS;
  const options = methods.map((value) => ({ value, label: t(`methods.${value}`) }));
  return (
    <ChoiceField control={control} name="method" label={t('payments.method')} options={options} />
  );
}
