import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '../../../ui/forms/Field';
import { NumberCell } from '../../../ui/forms/NumberCell';
import { Row } from '../../../ui/content/Row';

/** The setting `name` with its one-sentence explanation. Other props go to its NumberCell. */
export function SettingRow({ name, context, ...props }) {
  const { t } = useTranslation('products');
  const label = t(`settings.${name}`, { context });
  return (
    <View>
      <Row
        title={label}
        subtitle={t(`hints.${name}`)}
        subtitleLines={0}
        className="py-2.5"
        trailing={<NumberCell label={label} {...props} />}
      />
      <FieldError message={props.error} className="px-4 pb-2.5" />
    </View>
  );
}
