import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { IconButton } from '../../../ui/controls/Button';

/** `onChange` gets the difference, 1 or -1. */
export function QuantityRow({ line: { description, qty }, onChange }) {
  const { t } = useTranslation('quickSale');
  return (
    <Row
      title={description}
      className="py-1"
      trailing={
        <View className="flex-row items-center rounded-field bg-background">
          <IconButton
            icon={Minus}
            label={t('decrease', { description })}
            variant="plain"
            onPress={() => onChange(-1)}
          />
          <Text variant="strong" isTabular className="min-w-5 text-center">
            {qty}
          </Text>
          <IconButton
            icon={Plus}
            label={t('increase', { description })}
            variant="plain"
            onPress={() => onChange(1)}
          />
        </View>
      }
    />
  );
}
