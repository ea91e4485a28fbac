import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '../../../files/PhotoGrid';
import { createTextRules } from '../../../lib/formRules';
import { Section } from '../../../ui/content/Section';
import { Button } from '../../../ui/controls/Button';
import { EditorNotices } from '../../../ui/forms/EditorNotices';
import { FormField } from '../../../ui/forms/FormField';
import { useEditor } from '../../../ui/forms/useEditor';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showToast } from '../../../ui/overlays/Toast';
import { Field } from '../../../ui/forms/Field';
import { fetchClient } from '../../sales/api';
import { ClientNameFields } from '../../sales/components/ClientNameFields';
import { createClient, updateClient } from '../api';

const MAX_PHOTO_COUNT = 100;

/** @type {import('../../../ui/forms/useEditor').Resource} */
const CLIENT_RESOURCE = {
  buildValues: (client) => ({
    clientName: client.clientName ?? '',
    clientContact: client.clientContact ?? '',
    notes: client.notes ?? '',
    photos: client.photos ?? [],
  }),
  buildBody: ({ photos, ...texts }) => ({ ...texts, photoIds: photos.map((photo) => photo.id) }),
  create: createClient,
  update: updateClient,
  fetch: fetchClient,
};

/** `client` has no `id` while she is new. */
export function ClientForm({ client, query, onSaved }) {
  const { t } = useTranslation('clients');
  const editor = useEditor(CLIENT_RESOURCE, client);
  const { control } = editor.form;
  const { field: photos } = useController({ control, name: 'photos' });
  const [isUploading, setIsUploading] = useState(false);

  async function saveClient(values) {
    const saved = await editor.save(values);
    showToast(t('saved'));
    editor.allowLeaving();
    onSaved(saved);
  }

  return (
    <>
      <ScreenHeader overline={client.clientName} title={t(client.id ? 'edit' : 'new')} hasBack />
      <EditorNotices editor={editor} query={query} />
      <ScreenScroll className="gap-3">
        <ClientNameFields form={editor.form} autoFocus={!client.id} />
        <Section title={t('private.title')}>
          <FormField
            control={control}
            name="notes"
            rules={createTextRules({ maxLength: 20_000, isOptional: true })}
            label={t('sales:notes')}
            placeholder={t('private.hint')}
            multiline
          />
          <Field label={t('private.photos')}>
            <PhotoGrid
              photos={photos.value}
              maxCount={MAX_PHOTO_COUNT}
              onChange={photos.onChange}
              onUploadingChange={setIsUploading}
            />
          </Field>
        </Section>
      </ScreenScroll>
      <Footer error={editor.errors.root?.message}>
        <Button
          title={t('actions.save')}
          disabled={isUploading}
          className="flex-1"
          {...editor.getSubmitProps('save', saveClient)}
        />
      </Footer>
    </>
  );
}
