import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { Button } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';
import { ApiError } from '../../../api/ApiError';
import { FormSheet } from '../../../ui/forms/FormSheet';
import { fetchClient } from '../../sales/api';
import { deleteMeasurementSet, saveMeasurementSet, useMeasurementDefaults } from '../api';
import {
  buildNewSetValues,
  buildSetBody,
  buildSetValues,
  mergeSetValues,
} from '../measurementForm';
import { MeasurementFields } from './MeasurementFields';

/** Edits `set`, or a new one without it. */
export function MeasurementSheet({ client, set, visible, onClose }) {
  const { t } = useTranslation('clients');
  const today = useToday();
  const { data: defaults } = useMeasurementDefaults();
  const [latestSet] = client.measurementSets;

  async function fetchSetValues() {
    const { measurementSets } = await fetchClient(client.id);
    return buildSetValues(measurementSets.find(({ id }) => id === set.id) ?? set);
  }

  async function saveSet(values) {
    const body = buildSetBody(values);
    if (body.measurements.length === 0) {
      throw new ApiError({ code: 'invalid', message: t('measurements.missing') });
    }
    await saveMeasurementSet(client.id, values.id, body);
  }

  const deletion = useAction(
    async () => {
      await deleteMeasurementSet(client.id, set.id);
      onClose();
    },
    {
      getConfirmation: () => ({
        title: t('measurements.deleteTitle', { date: formatDate(set.measuredOn) }),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      }),
    },
  );

  return (
    <FormSheet
      visible={visible}
      overline={client.clientName}
      title={t('measurements.title')}
      submitLabel={t('actions.save')}
      isWrite
      createValues={() =>
        set ? buildSetValues(set) : buildNewSetValues({ latestSet, defaults, today })
      }
      fetchValues={set && fetchSetValues}
      mergeValues={mergeSetValues}
      onSubmit={saveSet}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <MeasurementFields control={control} knownLabels={defaults?.labels ?? []} />
          {set ? (
            <Button
              title={t('measurements.delete')}
              icon={Trash2}
              variant="danger"
              isWrite
              isLoading={deletion.isRunning}
              onPress={() => deletion.run()}
            />
          ) : null}
        </>
      )}
    </FormSheet>
  );
}
