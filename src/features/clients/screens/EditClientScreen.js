import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../lib/navigation';
import { EditorScreen } from '../../../ui/layout/EditorScreen';
import { useClient } from '../../sales/api';
import { ClientForm } from '../components/ClientForm';

export function EditClientScreen() {
  const { t } = useTranslation('clients');
  const { id } = useLocalSearchParams();
  const query = useClient(id);
  return (
    <EditorScreen query={query} title={t('edit')}>
      {(client) => (
        <ClientForm client={client} query={query} onSaved={() => goBack(`/clients/${id}`)} />
      )}
    </EditorScreen>
  );
}
