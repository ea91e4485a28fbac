import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { roundToCents } from '../../../lib/money';
import { formatUnit } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { IconButton } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { NumberCell } from '../../../ui/NumberCell';
import { Row } from '../../../ui/Row';
import { calculateLineCost } from '../pricing';
import { parseLineQuantity, PRODUCT_RULES } from '../productForm';

export const SupplyLine = memo(function SupplyLine({ control, index, supply, unit, onOpenMenu }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `supplies.${index}.qty`, rules: PRODUCT_RULES.qty });
  const qty = parseLineQuantity(value);
  return (
    <View>
      <Row
        title={supply.name}
        subtitle={qty ? format(roundToCents(calculateLineCost({ supply, qty, unit }))) : '—'}
        className="gap-0 py-2 pr-0"
        trailing={
          <>
            <NumberCell
              ref={ref}
              label={t('lines.quantity', { name: supply.name })}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              placeholder="0"
              suffix={formatUnit(unit, qty)}
              error={error?.message}
              className="ml-3"
            />
            <IconButton
              icon={EllipsisVertical}
              label={t('lines.menu', { name: supply.name })}
              variant="plain"
              onPress={() => onOpenMenu(index)}
            />
          </>
        }
      />
      <FieldError message={error?.message} className="px-4 pb-2.5" />
    </View>
  );
});
