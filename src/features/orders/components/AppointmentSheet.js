import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryKeys } from '../../../api/queryKeys';
import { createTextRules } from '../../../lib/formRules';
import { pickChanges } from '../../../lib/mergeEdits';
import { useToday } from '../../../session/store';
import { Chip } from '../../../ui/controls/Chip';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { TimeField } from '../../../ui/forms/TimeField';
import { showToast } from '../../../ui/overlays/Toast';
import { FormSheet } from '../../../ui/forms/FormSheet';
import { createAppointment, updateAppointment } from '../api';

const SUGGESTED_TITLES = ['fitting', 'pickUp', 'meeting'];

function buildBody(values) {
  return { ...values, startTime: values.startTime || null };
}

/** Edits `appointment`, or adds one if that is null. */
export function AppointmentSheet({ order, appointment, visible, onClose }) {
  const { t } = useTranslation('orders');
  const today = useToday();

  function createValues() {
    return {
      id: appointment?.id ?? randomUUID(),
      title: appointment?.title ?? '',
      startsOn: appointment?.startsOn ?? today,
      startTime: appointment?.startTime ?? '',
    };
  }

  async function saveAppointment(values, initialValues) {
    const body = buildBody(values);
    if (appointment) {
      // Only changed fields are sent, so that another device's edit of the others stays.
      await updateAppointment(order.id, body.id, pickChanges(buildBody(initialValues), body));
    } else {
      await createAppointment(order.id, body);
    }
    showToast(t('dates.saved'));
  }

  return (
    <FormSheet
      visible={visible}
      overline={order.clientName}
      title={t(appointment ? 'dates.edit' : 'dates.add')}
      submitLabel={t('dates.save')}
      isWrite
      sourceKey={queryKeys.orders.detail(order.id)}
      createValues={createValues}
      onSubmit={saveAppointment}
      onClose={onClose}
    >
      {({ control, setValue }) => (
        <>
          <FormField
            control={control}
            name="title"
            rules={createTextRules({ maxLength: 80 })}
            label={t('dates.name')}
            hint={t('dates.nameHint')}
          />
          <View className="flex-row flex-wrap gap-2">
            {SUGGESTED_TITLES.map((key) => t(`dates.${key}`)).map((title) => (
              <Chip
                key={title}
                label={title}
                onPress={() => setValue('title', title, { shouldValidate: true })}
              />
            ))}
          </View>
          <FormField as={DateField} control={control} name="startsOn" label={t('payments.date')} />
          <FormField
            as={TimeField}
            control={control}
            name="startTime"
            label={t('dates.time')}
            placeholder={t('sales:optional')}
          />
        </>
      )}
    </FormSheet>
  );
}
