import { DateField } from '../../../ui/DateField';
import { Row } from '../../../ui/Row';

/** A card row with a date cell. It takes the props of DateField. */
export function DateRow(props) {
  return <Row title={props.label} trailing={<DateField isCompact {...props} />} />;
}
