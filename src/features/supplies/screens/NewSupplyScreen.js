import { Screen } from '../../../ui/layout/Screen';
import { SupplyEditor } from '../components/SupplyEditor';

export function NewSupplyScreen() {
  return (
    <Screen>
      <SupplyEditor />
    </Screen>
  );
}
