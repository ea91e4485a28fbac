import { View } from 'react-native';

import { Row } from '../content/Row';
import { FieldError } from './Field';
import { NumberCell } from './NumberCell';

/** A card row with a NumberCell and its error, for FormField. */
export function NumberRow(props) {
  return (
    <View>
      <Row title={props.label} trailing={<NumberCell placeholder="0" {...props} />} />
      <FieldError message={props.error} className="px-4 pb-3" />
    </View>
  );
}
