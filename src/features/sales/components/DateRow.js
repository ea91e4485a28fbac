import { DateField } from '../../../ui/forms/DateField';
import { Row } from '../../../ui/content/Row';

/** A card row with a date cell. It takes the props of DateField. */
export function DateRow(props) {
  return <Row title={props.label} trailing={<DateField isCompact {...props} />} />;
}
