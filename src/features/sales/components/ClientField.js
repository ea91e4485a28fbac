import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowAvatar } from '../../../ui/content/Avatar';
import { RowGroup } from '../../../ui/content/Card';
import { Row, RowIcon } from '../../../ui/content/Row';
import { ClientNameFields } from './ClientNameFields';
import { ClientSuggestions } from './ClientSuggestions';
import { FormSheet } from '../../../ui/forms/FormSheet';

/** The card that edits `clientId`, `clientName` and `clientContact`. `rules` apply to the name. */
export function ClientField({ control, rules }) {
  const { t } = useTranslation('sales');
  const [isOpen, setIsOpen] = useState(false);
  const { field: name, fieldState } = useController({ control, name: 'clientName', rules });
  const { field: contact } = useController({ control, name: 'clientContact' });
  const { field: clientId } = useController({ control, name: 'clientId' });

  function saveClient({ clientName, clientContact, linkedClient }) {
    clientId.onChange(linkedClient?.clientName === clientName.trim() ? linkedClient.id : null);
    name.onChange(clientName.trim());
    contact.onChange(clientContact.trim());
  }

  return (
    <>
      <RowGroup>
        <Row
          leading={
            name.value ? (
              <RowAvatar name={name.value} />
            ) : (
              <RowIcon icon={UserPlus} tone={fieldState.error ? 'danger' : 'accent'} size={44} />
            )
          }
          title={name.value || t('client.add')}
          subtitle={contact.value || t(name.value ? 'client.noContact' : 'client.addHint')}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <FormSheet
        visible={isOpen}
        title={t('client.title')}
        submitLabel={t('actions.done')}
        createValues={() => ({
          clientName: name.value,
          clientContact: contact.value,
          linkedClient: clientId.value && { id: clientId.value, clientName: name.value },
        })}
        onSubmit={saveClient}
        onClose={() => setIsOpen(false)}
      >
        {(form) => (
          <>
            <ClientNameFields form={form} autoFocus={!name.value} />
            <ClientSuggestions form={form} />
          </>
        )}
      </FormSheet>
    </>
  );
}
