import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { addCalendarEvent } from '../../../files/calendarEvents';
import { formatDate } from '../../../lib/dates';
import { formatNumber } from '../../../lib/money';
import { Avatar } from '../../../ui/content/Avatar';
import { RowGroup } from '../../../ui/content/Card';
import { DateTile } from '../../../ui/content/DateTile';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { LinkButton } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';

function AttendeeAvatars({ attendees }) {
  if (attendees.length === 0) return <IconCircle icon={Users} size={48} iconSize={22} />;
  return (
    <View className="flex-row pl-2">
      {attendees.map(({ id, displayName, avatarUrl }) => (
        <View key={id} className="-ml-2 rounded-full border-2 border-surface">
          <Avatar name={displayName} url={avatarUrl} size={36} />
        </View>
      ))}
    </View>
  );
}

export function EventDetails({ post }) {
  const { t } = useTranslation('news');
  const { calendar } = useAdapters();
  const { localStart, durationMinutes, goingCount, isUpcoming } = post;
  const calendarExport = useAction(() =>
    addCalendarEvent(calendar, {
      path: `/announcements/${post.id}/calendar`,
      title: post.title,
      notes: [post.text, post.joinUrl].filter(Boolean).join('\n\n'),
      start: new Date(post.startsAt),
      durationMinutes,
    }),
  );
  const duration =
    durationMinutes % 60 === 0
      ? t('hours', { count: durationMinutes / 60 })
      : t('minutes', { count: durationMinutes });

  return (
    <RowGroup>
      <Row
        leading={<DateTile date={localStart} tone={isUpcoming && 'info'} />}
        title={formatDate(localStart, 'weekdayTime')}
        subtitle={t('yourTime', { duration })}
        subtitleLines={2}
        trailing={
          isUpcoming ? (
            <LinkButton title={t('calendar')} isWrite onPress={() => calendarExport.run()} />
          ) : null
        }
      />
      {isUpcoming ? (
        <Row
          leading={<AttendeeAvatars attendees={post.attendees} />}
          title={t('goingCount', { count: goingCount, total: formatNumber(goingCount) })}
          className="py-3"
        />
      ) : null}
    </RowGroup>
  );
}
