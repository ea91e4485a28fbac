import { useTranslation } from 'react-i18next';

import { useOptimisticValue } from '../../../api/optimistic';
import { formatRecentTime } from '../../../lib/dates';
import { Badge } from '../../../ui/content/Badge';
import { IconCircle } from '../../../ui/content/Icon';
import { Row, RowTime } from '../../../ui/content/Row';
import { useIsAllRead } from '../api';
import { CATEGORY_ICONS } from '../categories';
import { openNotification } from '../openNotification';

export function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const { id, category, title, body, createdAt } = notification;
  const readAt = useOptimisticValue('notificationRead', id, notification.readAt);
  const isRead = useIsAllRead() || Boolean(readAt);
  return (
    <Row
      leading={
        <IconCircle
          icon={CATEGORY_ICONS[category]}
          tone={isRead ? 'neutral' : 'accent'}
          size={44}
          iconSize={20}
        />
      }
      title={title}
      subtitle={body}
      subtitleLines={2}
      trailing={
        <RowTime time={formatRecentTime(createdAt)}>
          {isRead ? null : <Badge label={t('new')} tone="solid" />}
        </RowTime>
      }
      onPress={() => openNotification(notification)}
    />
  );
}
