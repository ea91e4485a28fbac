import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { Row } from '../content/Row';
import { mergeClasses } from '../theme';

/** A card row that is a checkbox. Other props go to its Row. */
export function CheckboxRow({ isChecked, ...props }) {
  const box = (
    <View
      className={mergeClasses(
        'h-6 w-6 items-center justify-center rounded-lg border-2',
        isChecked ? 'border-foreground bg-foreground' : 'border-border',
      )}
    >
      {isChecked ? <Icon icon={Check} size={16} color="background" /> : null}
    </View>
  );
  return <Row role="checkbox" aria-checked={isChecked} leading={box} {...props} />;
}
