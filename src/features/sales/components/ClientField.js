import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../../lib/formRules';
import { Avatar } from '../../../ui/content/Avatar';
import { RowGroup } from '../../../ui/content/Card';
import { FormField } from '../../../ui/forms/FormField';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { ClientSuggestions } from './ClientSuggestions';
import { FormSheet } from './FormSheet';

/** The card that edits `clientName` and `clientContact`. `rules` apply to the name. */
export function ClientField({ control, rules }) {
  const { t } = useTranslation('sales');
  const [isOpen, setIsOpen] = useState(false);
  const { field: name, fieldState } = useController({ control, name: 'clientName', rules });
  const { field: contact } = useController({ control, name: 'clientContact' });

  function saveClient({ clientName, clientContact }) {
    name.onChange(clientName.trim());
    contact.onChange(clientContact.trim());
  }

  return (
    <>
      <RowGroup>
        <Row
          leading={
            name.value ? (
              <Avatar name={name.value} />
            ) : (
              <IconCircle icon={UserPlus} tone={fieldState.error ? 'danger' : 'accent'} size={44} />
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
        createValues={() => ({ clientName: name.value, clientContact: contact.value })}
        onSubmit={saveClient}
        onClose={() => setIsOpen(false)}
      >
        {(form) => (
          <>
            <FormField
              control={form.control}
              name="clientName"
              rules={createTextRules({ maxLength: 80 })}
              label={t('client.name')}
              autoFocus={!name.value}
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('clientContact')}
            />
            <FormField
              control={form.control}
              name="clientContact"
              rules={createTextRules({ maxLength: 200, isOptional: true })}
              label={t('client.contact')}
              placeholder={t('optional')}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <ClientSuggestions form={form} />
          </>
        )}
      </FormSheet>
    </>
  );
}
