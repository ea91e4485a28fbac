import Check from 'lucide-react-native/icons/check';

import { RowGroup } from '../content/Card';
import { Icon } from '../content/Icon';
import { waitUntilModalsClosed } from './modalStack';
import { Row } from '../content/Row';
import { Sheet } from './Sheet';

/**
 * Rows that close their sheet, then act, so an action may open a picker or another sheet.
 * Actions: {title, subtitle, icon, isSelected, isDestructive, isWrite, onPress}; falsy ones are skipped.
 */
export function ActionList({ actions, onClose }) {
  async function runAction(onPress) {
    onClose();
    await waitUntilModalsClosed();
    onPress();
  }

  return (
    <RowGroup>
      {actions.filter(Boolean).map(({ icon, isSelected, onPress, ...action }) => (
        <Row
          key={`${action.title} ${action.subtitle}`}
          leading={
            icon && <Icon icon={icon} color={action.isDestructive ? 'danger' : 'foreground'} />
          }
          trailing={isSelected && <Icon icon={Check} color="accent-text" />}
          onPress={() => runAction(onPress)}
          {...action}
        />
      ))}
    </RowGroup>
  );
}

export function ActionSheet({ actions, ...props }) {
  return (
    <Sheet {...props}>
      <ActionList actions={actions} onClose={props.onClose} />
    </Sheet>
  );
}
