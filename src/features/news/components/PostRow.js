import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { useOptimisticValue } from '../../../api/optimistic';
import { formatDate } from '../../../lib/dates';
import { Badge } from '../../../ui/content/Badge';
import { DateTile } from '../../../ui/content/DateTile';
import { Row, RowIcon } from '../../../ui/content/Row';
import { buildLinkProps } from '../../../ui/controls/recordLinks';

export function PostRow({ post }) {
  const { t } = useTranslation('news');
  const { localStart, isUpcoming, isCancelled } = post;
  const isGoing = useOptimisticValue('attendance', post.id, post.isGoing);
  const isRead = useOptimisticValue('postRead', post.id, post.isRead);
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
          <RowIcon icon={Megaphone} tone="accent" size={48} iconSize={22} />
        )
      }
      title={post.title}
      titleAccessory={isRead ? null : <Badge label={t('new')} tone="solid" />}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLines={2}
      hasChevron
      {...buildLinkProps('post', post.id)}
    />
  );
}
