import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { Badge } from '../../../ui/content/Badge';
import { DateTile } from '../../../ui/content/DateTile';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';

export function PostRow({ post }) {
  const { t } = useTranslation('news');
  const { localStart, isUpcoming, isCancelled, isGoing, isRead } = post;
  const details = [
    localStart ? formatDate(localStart, 'weekdayTime') : formatDate(post.publishesAt, 'dayMonth'),
    isCancelled && t('cancelled'),
    isUpcoming && isGoing && t('going'),
  ];
  return (
    <Row
      leading={
        localStart ? (
          <DateTile date={localStart} tone={isUpcoming && 'info'} />
        ) : (
          <IconCircle icon={Megaphone} tone="accent" size={48} iconSize={22} />
        )
      }
      title={post.title}
      titleAccessory={isRead ? null : <Badge label={t('new')} tone="solid" />}
      subtitle={details.filter(Boolean).join(' · ')}
      hasChevron
      onPress={() => router.push(`/news/${post.id}`)}
    />
  );
}
