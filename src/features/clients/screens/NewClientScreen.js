import { router } from 'expo-router';

import { useSearch } from '../../../session/search';
import { Screen } from '../../../ui/layout/Screen';
import { ClientForm } from '../components/ClientForm';

export function NewClientScreen() {
  const search = useSearch('clients');

  function openClient({ id }) {
    search.setText('');
    router.replace(`/clients/${id}`);
  }

  return (
    <Screen>
      <ClientForm client={{}} onSaved={openClient} />
    </Screen>
  );
}
