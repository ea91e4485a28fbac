import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../../lib/dates';
import { Badge } from '../../../ui/content/Badge';
import { IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { buildLinkProps } from '../../../ui/controls/recordLinks';

const KIND_ICONS = { text: BookOpen, video: Play };

export function LessonRow({ lesson, courseTitle, isCurrent }) {
  const { t } = useTranslation('academy');
  const { id, title, kind, durationMinutes, isCompleted, positionSeconds } = lesson;
  const details = [t(`kinds.${kind}`), t('minutes', { minutes: durationMinutes })];
  if (isCompleted) details.push(t('completed'));
  else if (positionSeconds) details.push(t('stoppedAt', { time: formatDuration(positionSeconds) }));
  const unfinishedTone = isCurrent ? 'accent' : 'neutral';
  return (
    <Row
      leading={
        <IconCircle
          icon={isCompleted ? Check : KIND_ICONS[kind]}
          tone={isCompleted ? 'success' : unfinishedTone}
        />
      }
      title={title}
      subtitle={details.join(' · ')}
      subtitleLines={2}
      trailing={isCurrent ? <Badge tone="accent" label={t('upNext')} /> : null}
      hasChevron={!isCurrent}
      {...buildLinkProps('lesson', id, courseTitle)}
    />
  );
}
