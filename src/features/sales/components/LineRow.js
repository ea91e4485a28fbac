import PenLine from 'lucide-react-native/icons/pen-line';
import Scissors from 'lucide-react-native/icons/scissors';

import { formatNumber } from '../../../lib/money';
import { calculateLineAmount } from '../../../lib/totals';
import { Picture } from '../../../ui/Picture';
import { Row, RowValue } from '../../../ui/Row';
import { Text } from '../../../ui/Text';

// A longer amount goes under the description, which it would otherwise squeeze.
const MAX_INLINE_AMOUNT_LENGTH = 10;

export function LineRow({ line, currency, onPress }) {
  const amount = currency.format(calculateLineAmount(line));
  const isInline = amount.length <= MAX_INLINE_AMOUNT_LENGTH;
  return (
    <Row
      leading={<Picture url={line.photoUrl} icon={line.unitCost ? Scissors : PenLine} size={44} />}
      title={line.description}
      titleLines={onPress ? 2 : 0}
      subtitle={`${formatNumber(line.qty)} × ${currency.format(line.unitPrice)}`}
      subtitleLines={2}
      trailing={isInline && <RowValue value={amount} />}
      onPress={onPress}
    >
      {isInline ? null : (
        <Text variant="strong" isTabular className="text-right">
          {amount}
        </Text>
      )}
    </Row>
  );
}
