import PenLine from 'lucide-react-native/icons/pen-line';
import Scissors from 'lucide-react-native/icons/scissors';

import { formatNumber } from '../../../lib/money';
import { calculateLineAmount } from '../../../lib/totals';
import { Picture } from '../../../ui/content/Picture';
import { Row, RowValue } from '../../../ui/content/Row';

export function LineRow({ line, currency, onPress }) {
  return (
    <Row
      leading={<Picture url={line.photoUrl} icon={line.unitCost ? Scissors : PenLine} size={44} />}
      title={line.description}
      titleLines={onPress ? 2 : 0}
      subtitle={`${formatNumber(line.qty)} × ${currency.format(line.unitPrice)}`}
      subtitleLines={2}
      trailing={<RowValue value={currency.format(calculateLineAmount(line, currency))} />}
      onPress={onPress}
    />
  );
}
