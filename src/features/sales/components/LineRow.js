import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../lib/money';
import { calculateLineAmount } from '../../../lib/totals';
import { Badge } from '../../../ui/content/Badge';
import { Picture } from '../../../ui/content/Picture';
import { Row, RowValue } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { useIsNarrowWindow } from '../../../ui/theme';

export function LineRow({ line, currency, onPress }) {
  const { t } = useTranslation('sales');
  const isNarrow = useIsNarrowWindow();
  const optionLabel = t(line.isSelected ? 'lines.chosen' : 'optional');
  return (
    <Row
      leading={
        isNarrow ? null : (
          <Picture
            url={line.photoUrl}
            name={line.unitCost && line.description}
            icon={PenLine}
            size={44}
          />
        )
      }
      title={line.description}
      titleLines={onPress ? 2 : 0}
      subtitle={`${formatNumber(line.qty)} × ${currency.format(line.unitPrice)}`}
      subtitleLines={2}
      trailing={
        <RowValue value={currency.format(calculateLineAmount(line, currency))}>
          {line.isOptional ? (
            <Badge label={optionLabel} tone={line.isSelected ? 'success' : 'neutral'} />
          ) : null}
        </RowValue>
      }
      onPress={onPress}
    >
      {line.details ? (
        <Text variant="small" numberOfLines={onPress ? 1 : undefined}>
          {line.details}
        </Text>
      ) : null}
    </Row>
  );
}
