import { parseISO } from 'date-fns/parseISO';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { addCalendarEvent } from '../../../files/calendarEvents';
import { formatDate, formatTime } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { LinkButton } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { showToast } from '../../../ui/overlays/Toast';
import { deleteAppointment } from '../api';
import { DueDateTile } from './DueDateTile';

const DURATION_MINUTES = 60;

function formatStart({ startsOn, startTime }, dateFormat) {
  const parts = [formatDate(startsOn, dateFormat), startTime && formatTime(startTime)];
  const text = parts.filter(Boolean).join(', ');
  // Portuguese writes weekdays in lower case.
  return text[0].toUpperCase() + text.slice(1);
}

/** `onEdit` receives the appointment to edit, or null to add one. */
export function AppointmentList({ order, onEdit }) {
  const { t } = useTranslation('orders');
  const { calendar } = useAdapters();
  const today = useToday();
  const [selected, setSelected] = useState(null);
  const next = order.appointments.find(({ startsOn }) => startsOn >= today);

  const calendarExport = useAction(({ id, title, startsOn, startTime }) =>
    addCalendarEvent(calendar, {
      path: `/orders/${order.id}/appointments/${id}/calendar`,
      title: `${title} · ${order.clientName}`,
      start: parseISO(`${startsOn}T${startTime ?? '00:00'}`),
      durationMinutes: startTime && DURATION_MINUTES,
    }),
  );

  const deletion = useAction(
    async ({ id }) => {
      await deleteAppointment(order.id, id);
      showToast(t('dates.deleted'));
    },
    {
      getConfirmation: ({ title }) => ({
        title: t('dates.deleteTitle'),
        message: t('dates.deleteMessage', { title }),
        confirmLabel: t('dates.delete'),
        isDestructive: true,
      }),
    },
  );

  return (
    <Section
      title={t('dates.title')}
      action={<LinkButton title={t('dates.add')} isWrite onPress={() => onEdit(null)} />}
    >
      <RowGroup>
        {order.appointments.map((appointment) => (
          <Row
            key={appointment.id}
            leading={
              <DueDateTile date={appointment.startsOn} group={appointment === next && 'thisWeek'} />
            }
            title={appointment.title}
            subtitle={formatStart(appointment, 'longWeekday')}
            hasChevron
            onPress={() => setSelected(appointment)}
          />
        ))}
      </RowGroup>
      <ActionSheet
        visible={selected !== null}
        overline={selected && formatStart(selected, 'weekdayDate')}
        title={selected?.title}
        onClose={() => setSelected(null)}
        actions={[
          {
            icon: CalendarPlus,
            title: t('dates.addToCalendar'),
            isWrite: true,
            onPress: () => calendarExport.run(selected),
          },
          { icon: Pencil, title: t('dates.edit'), isWrite: true, onPress: () => onEdit(selected) },
          {
            icon: Trash2,
            title: t('dates.delete'),
            isDestructive: true,
            isWrite: true,
            onPress: () => deletion.run(selected),
          },
        ]}
      />
    </Section>
  );
}
