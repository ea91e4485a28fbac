import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { useOptimisticValue } from '../../../api/optimistic';
import { Button } from '../../../ui/controls/Button';
import { useOptimisticAction } from '../../../ui/controls/useAction';
import { Footer } from '../../../ui/layout/Screen';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { useIsLargeText } from '../../../ui/theme';
import { updateAttendance } from '../api';

export function PostFooter({ post }) {
  const { t } = useTranslation('news');
  const { system } = useAdapters();
  const { id, startsAt, isUpcoming, joinUrl } = post;
  const isGoing = useOptimisticValue('attendance', id, post.isGoing);
  const toggleAttendance = useOptimisticAction(() => updateAttendance(id, !isGoing));
  const isLargeText = useIsLargeText();
  const buttonClass = isLargeText ? 'shrink grow px-2' : 'flex-1';
  const hasLink = Boolean(joinUrl) && (isUpcoming || !startsAt);
  if (!isUpcoming && !hasLink) return null;
  return (
    <Footer>
      {isUpcoming ? (
        <Button
          title={t(isGoing ? 'going' : 'attend')}
          role="checkbox"
          aria-checked={isGoing}
          icon={isGoing && !isLargeText && Check}
          variant={isGoing ? 'secondary' : 'primary'}
          isWrite
          onPress={toggleAttendance}
          className={buttonClass}
        />
      ) : null}
      {hasLink ? (
        <Button
          title={t(startsAt ? 'join' : 'openLink')}
          variant={isUpcoming && !isGoing ? 'secondary' : 'primary'}
          onPress={() => system.openUrl(joinUrl).catch(showErrorToast)}
          className={buttonClass}
        />
      ) : null}
    </Footer>
  );
}
