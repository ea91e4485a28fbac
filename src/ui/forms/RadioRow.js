import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Icon } from '../content/Icon';
import { Row } from '../content/Row';

/** One of several choices in a RowGroup. It also takes the props of Row. */
export function RadioRow({ isSelected, ...props }) {
  const icon = isSelected ? CircleCheck : Circle;
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      leading={<Icon icon={icon} size={22} color={isSelected ? 'accent-text' : 'border'} />}
      {...props}
    />
  );
}
