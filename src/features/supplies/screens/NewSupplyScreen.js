import { Screen } from '../../../ui/Screen';
import { SupplyEditor } from '../components/SupplyEditor';

export function NewSupplyScreen() {
  return (
    <Screen>
      <SupplyEditor />
    </Screen>
  );
}
