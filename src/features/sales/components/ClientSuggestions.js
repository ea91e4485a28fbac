import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '../../../api/queryKeys';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { Avatar } from '../../../ui/content/Avatar';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { mergeClasses } from '../../../ui/theme';
import { useClients } from '../api';
import { describeClient } from '../labels';

const VISIBLE_COUNT = 3;

/** Picking one sets the form's `linkedClient`, which holds only while the name stays hers. */
export function ClientSuggestions({ form }) {
  const { t } = useTranslation('sales');
  const [typedName, linkedClient] = useWatch({
    control: form.control,
    name: ['clientName', 'linkedClient'],
  });
  const name = typedName.trim();
  const { data } = useClients(
    {
      q: useDebouncedValue(name.slice(0, 80)),
      limit: VISIBLE_COUNT + 1,
    },
    queryKeys.clients.suggestions,
  );
  const linkedId = linkedClient?.clientName === name ? linkedClient.id : null;
  const clients = (data?.items ?? []).filter(({ id }) => id !== linkedId).slice(0, VISIBLE_COUNT);

  function selectClient({ id, clientName, clientContact }) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('linkedClient', { id, clientName }, options);
    form.setValue('clientName', clientName, options);
    form.setValue('clientContact', clientContact ?? '', options);
  }

  function getHint() {
    if (linkedId) return t('client.linked');
    return t(clients.length > 0 ? 'client.newOrPick' : 'client.new');
  }

  return (
    <>
      {name ? (
        <Text variant="small" className={mergeClasses('px-1', linkedId && 'text-success')}>
          {getHint()}
        </Text>
      ) : null}
      {clients.length > 0 ? (
        <RowGroup>
          {clients.map((client) => (
            <Row
              key={client.id}
              leading={<Avatar name={client.clientName} size={32} />}
              title={client.clientName}
              subtitle={describeClient(client)}
              className="py-2"
              onPress={() => selectClient(client)}
            />
          ))}
        </RowGroup>
      ) : null}
    </>
  );
}
