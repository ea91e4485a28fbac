import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { get, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatUnit } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { IconButton } from '../../../ui/controls/Button';
import { FieldError } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';
import { NumberCell } from '../../../ui/forms/NumberCell';
import { Row } from '../../../ui/content/Row';
import { calculateLineCost } from '../pricing';
import { getLineItem, parseLineQuantity, PRODUCT_RULES } from '../productForm';

function LineCost({ control, name, line }) {
  const { format, round } = useCurrency();
  const qty = parseLineQuantity(useWatch({ control, name, exact: true }));
  return qty ? format(round(calculateLineCost({ ...line, qty }))) : '—';
}

function QuantityCell({ unit, ...props }) {
  const suffix = formatUnit(unit, parseLineQuantity(props.value));
  return <NumberCell placeholder="0" suffix={suffix} className="shrink" {...props} />;
}

/** The row does not watch its quantity, so a keystroke renders only the cell and the cost. */
export const RecipeLine = memo(function RecipeLine({ control, listName, index, line, onOpenMenu }) {
  const { t } = useTranslation('products');
  const name = `${listName}.${index}.qty`;
  const item = getLineItem(line);
  const { errors } = useFormState({ control, name, exact: true });
  return (
    <View>
      <Row
        title={item.name}
        titleLines={0}
        subtitle={<LineCost control={control} name={name} line={line} />}
        className="py-2 pr-0"
        trailing={
          <View className="max-w-full flex-row items-center">
            <FormField
              as={QuantityCell}
              control={control}
              name={name}
              rules={PRODUCT_RULES.qty}
              label={t('lines.quantity', { name: item.name })}
              unit={line.unit}
            />
            <IconButton
              icon={EllipsisVertical}
              label={t('lines.menu', { name: item.name })}
              variant="plain"
              onPress={() => onOpenMenu(index)}
            />
          </View>
        }
      />
      <FieldError message={get(errors, name)?.message} className="px-4 pb-2.5" />
    </View>
  );
});
