import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useAction } from '../../../ui/controls/useAction';
import { markAllNotificationsRead, useNotifications } from '../api';
import { NotificationRow } from '../components/NotificationRow';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const query = useNotifications();
  const markAllRead = useAction(markAllNotificationsRead);
  const unreadCount = query.data?.unreadCount;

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
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            isWrite
            isLoading={markAllRead.isRunning}
            onPress={() => markAllRead.run()}
          />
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
