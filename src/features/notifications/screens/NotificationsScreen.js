import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/content/EmptyState';
import { useOptimisticAction } from '../../../ui/controls/useAction';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { markAllNotificationsRead, useIsAllRead, useNotifications } from '../api';
import { NotificationRow } from '../components/NotificationRow';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const markAllRead = useOptimisticAction(markAllNotificationsRead);
  const unreadCount = useIsAllRead() ? 0 : query.data?.unreadCount;

  return (
    <Screen>
      <ScreenHeader
        hasBack
        overline={unreadCount === undefined ? t('inbox') : t('unread', { count: unreadCount })}
        title={t('title')}
      >
        <IconButton
          icon={Megaphone}
          label={t('news:newsAndEvents')}
          onPress={() => router.push('/news')}
        />
        {unreadCount > 0 ? (
          <IconButton icon={CheckCheck} label={t('markAllRead')} isWrite onPress={markAllRead} />
        ) : null}
      </ScreenHeader>
      <PagedList
        query={query}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={<EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
