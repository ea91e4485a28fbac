import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findLatest } from '../../../lib/findLatest';
import { Chip } from '../../../ui/controls/Chip';
import { isInProgress } from '../orderRules';
import { AppointmentList } from './AppointmentList';
import { AppointmentSheet } from './AppointmentSheet';
import { InstalmentList } from './InstalmentList';
import { InstalmentPlanSheet } from './InstalmentPlanSheet';

/** The order's instalments and dates. Until it has any, each takes only a chip. */
export function OrderSchedule({ order, currency }) {
  const { t } = useTranslation('orders');
  const [openSheet, setOpenSheet] = useState(null);
  const [editedAppointment, setEditedAppointment] = useState(null);
  const hasInstalments = order.instalments.length > 0;
  const hasAppointments = order.appointments.length > 0;
  const offersInstalments = !hasInstalments && Number(order.balance) > 0;
  const offersAppointment = !hasAppointments && isInProgress(order);

  function editAppointment(appointment) {
    setEditedAppointment(appointment);
    setOpenSheet('appointment');
  }

  const editPlan = () => setOpenSheet('plan');
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      {offersInstalments || offersAppointment ? (
        <View className="flex-row flex-wrap gap-2">
          {offersInstalments ? (
            <Chip label={t('instalments.split')} isWrite onPress={editPlan} />
          ) : null}
          {offersAppointment ? (
            <Chip label={t('dates.add')} isWrite onPress={() => editAppointment(null)} />
          ) : null}
        </View>
      ) : null}
      {hasInstalments ? (
        <InstalmentList order={order} currency={currency} onChangePlan={editPlan} />
      ) : null}
      {hasAppointments ? <AppointmentList order={order} onEdit={editAppointment} /> : null}
      <InstalmentPlanSheet
        order={order}
        currency={currency}
        visible={openSheet === 'plan'}
        onClose={closeSheet}
      />
      <AppointmentSheet
        order={order}
        appointment={findLatest(order.appointments, editedAppointment)}
        visible={openSheet === 'appointment'}
        onClose={closeSheet}
      />
    </>
  );
}
