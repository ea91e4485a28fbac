import { useTranslation } from 'react-i18next';

import { Text } from '../../../ui/content/Text';
import { pickChanges } from '../../../lib/mergeEdits';
import { updateAtelier } from '../../atelier/api';
import { buildContactValues, ContactFields } from '../../atelier/components/ContactFields';
import { FormSheet } from '../../../ui/forms/FormSheet';

/** Open while there is a `request` of `useDetailsRequest`. */
export function DetailsSheet({ request }) {
  const { t } = useTranslation('quotes');

  async function saveDetails(values) {
    await updateAtelier(pickChanges(buildContactValues(request.atelier), values));
    request.resolve(true);
  }

  return (
    <FormSheet
      visible={Boolean(request)}
      overline={t('details.overline')}
      title={t('details.title')}
      submitLabel={t('details.continue')}
      isWrite
      createValues={() => buildContactValues(request.atelier)}
      onSubmit={saveDetails}
      onClose={() => request?.resolve(false)}
    >
      {({ control }) => (
        <>
          <Text className="text-secondary">{t('details.message')}</Text>
          <ContactFields control={control} />
        </>
      )}
    </FormSheet>
  );
}
