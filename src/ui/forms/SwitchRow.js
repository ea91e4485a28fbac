import { Row } from '../content/Row';
import { Switch } from '../controls/Switch';

/** A card row with a switch, for FormField. */
export function SwitchRow({ label, hint, value, onChangeText, disabled }) {
  return (
    <Row
      title={label}
      subtitle={hint}
      subtitleLines={0}
      trailing={<Switch label={label} value={value} disabled={disabled} onChange={onChangeText} />}
    />
  );
}
