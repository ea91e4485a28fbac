import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { EmptyState } from '../../../ui/content/EmptyState';
import { Text } from '../../../ui/content/Text';
import { SearchField } from '../../../ui/controls/SearchField';
import { useAction } from '../../../ui/controls/useAction';
import { PagedList } from '../../../ui/layout/PagedList';
import { Sheet } from '../../../ui/overlays/Sheet';
import { showToast } from '../../../ui/overlays/Toast';
import { useClients } from '../../sales/api';
import { mergeClients } from '../api';
import { ClientRow } from './ClientRow';

function MergeCandidates({ client, onSelect }) {
  const { t } = useTranslation('clients');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const clients = useClients({ q: query, sort: 'recent' });
  return (
    <>
      <View className="gap-3 px-5 pb-3">
        <Text className="text-secondary">{t('merge.about', { name: client.clientName })}</Text>
        <SearchField value={text} placeholder={t('search')} onChangeText={setText} />
      </View>
      <PagedList
        query={clients}
        items={clients.data?.items.filter(({ id }) => id !== client.id)}
        searchQuery={query}
        horizontalInset={20}
        renderItem={(other) => <ClientRow client={other} onPress={() => onSelect(other)} />}
        empty={<EmptyState icon={UsersRound} title={t('merge.empty')} />}
      />
    </>
  );
}

export function MergeSheet({ client, visible, onClose }) {
  const { t } = useTranslation('clients');
  const merging = useAction(
    async (source) => {
      await mergeClients(client.id, source.id);
      onClose();
      showToast(t('merge.done'));
    },
    {
      getConfirmation: (source) => ({
        title: t('merge.confirmTitle', { source: source.clientName, name: client.clientName }),
        message: t('merge.confirmMessage'),
        confirmLabel: t('merge.confirm'),
      }),
    },
  );
  return (
    <Sheet visible={visible} title={t('merge.title')} hasList onClose={onClose}>
      <MergeCandidates client={client} onSelect={merging.run} />
    </Sheet>
  );
}
