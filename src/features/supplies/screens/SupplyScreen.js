import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../ui/layout/EditorScreen';
import { useSupply } from '../api';
import { SupplyEditor } from '../components/SupplyEditor';

export function SupplyScreen() {
  const { t } = useTranslation('supplies');
  const { id } = useLocalSearchParams();
  return (
    <EditorScreen query={useSupply(id)} overline={t('form.overline')}>
      {(supply) => <SupplyEditor key={supply.id} supply={supply} />}
    </EditorScreen>
  );
}
