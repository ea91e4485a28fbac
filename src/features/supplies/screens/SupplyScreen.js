import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../ui/layout/EditorScreen';
import { useSupply } from '../api';
import { SupplyEditor } from '../components/SupplyEditor';

export function SupplyScreen() {
  const { t } = useTranslation('supplies');
  const { id } = useLocalSearchParams();
  const query = useSupply(id);
  return (
    <EditorScreen query={query} overline={t('form.overline')}>
      {(supply) => <SupplyEditor key={supply.id} query={query} />}
    </EditorScreen>
  );
}
