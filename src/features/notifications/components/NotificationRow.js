import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRecentTime } from '../../../lib/dates';
import { Badge } from '../../../ui/content/Badge';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { CATEGORY_ICONS } from '../categories';
import { openNotification } from '../openNotification';

export function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const { category, title, body, createdAt, readAt } = notification;
  return (
    <Row
      leading={
        <IconCircle
          icon={CATEGORY_ICONS[category]}
          tone={readAt ? 'neutral' : 'accent'}
          size={44}
          iconSize={20}
        />
      }
      title={title}
      subtitle={body}
      subtitleLines={2}
      trailing={
        <View className="items-end gap-1 self-start">
          <Text variant="caption">{formatRecentTime(createdAt)}</Text>
          {readAt ? null : <Badge label={t('new')} tone="solid" />}
        </View>
      }
      onPress={() => openNotification(notification)}
    />
  );
}
