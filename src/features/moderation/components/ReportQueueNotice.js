import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui/content/Notice';
import { useIsModerator, useReports } from '../api';

/** Tells a moderator that reports are waiting. Renders nothing for anyone else. */
export function ReportQueueNotice() {
  const { t } = useTranslation('moderation');
  const isModerator = useIsModerator();
  const { data, hasNextPage } = useReports();
  const count = data?.items.length;
  if (!isModerator || !count) return null;
  const title = t(hasNextPage ? 'queue.noticeMany' : 'queue.notice', { count });
  return <Notice icon={Flag} title={title} onPress={() => router.push('/moderation')} />;
}
