import { useWatch } from 'react-hook-form';

import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { Avatar } from '../../../ui/content/Avatar';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { useClientSuggestions } from '../api';

const VISIBLE_COUNT = 3;

export function ClientSuggestions({ form }) {
  const [name, contact] = useWatch({
    control: form.control,
    name: ['clientName', 'clientContact'],
  });
  const { data } = useClientSuggestions(useDebouncedValue(name.trim().slice(0, 80)));
  const clients = (data?.items ?? [])
    .filter((client) => client.clientName !== name || (client.clientContact && !contact))
    .slice(0, VISIBLE_COUNT);

  function selectClient(client) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('clientName', client.clientName, options);
    form.setValue('clientContact', client.clientContact ?? '', options);
  }

  if (clients.length === 0) return null;
  return (
    <RowGroup>
      {clients.map((client) => (
        <Row
          key={client.clientName}
          leading={<Avatar name={client.clientName} size={32} />}
          title={client.clientName}
          subtitle={client.clientContact}
          className="py-2"
          onPress={() => selectClient(client)}
        />
      ))}
    </RowGroup>
  );
}
