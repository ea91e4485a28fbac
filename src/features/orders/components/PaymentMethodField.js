import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../ui/controls/Chip';
import { Field } from '../../../ui/forms/Field';

const METHODS = ['cash', 'card', 'transfer', 'other'];

/** The form's `method`, which is null until one is chosen. */
export function PaymentMethodField({ control, currency }) {
  const { t } = useTranslation('orders');
  const { field } = useController({ control, name: 'method' });
  const methods = currency.code === 'BRL' ? ['pix', ...METHODS] : METHODS;
  return (
    <Field label={t('payments.method')}>
      <View
        role="radiogroup"
        aria-label={t('payments.method')}
        className="flex-row flex-wrap gap-2"
      >
        {methods.map((method) => (
          <Chip
            key={method}
            role="radio"
            aria-checked={method === field.value}
            label={t(`methods.${method}`)}
            isSelected={method === field.value}
            onPress={() => field.onChange(method)}
          />
        ))}
      </View>
    </Field>
  );
}
