import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';

import { useSegment } from '../../../session/search';
import { IconButton } from '../../../ui/controls/Button';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { CatalogTab } from '../../catalog/components/CatalogTab';
import { useUnreadChatCount } from '../api';
import { ChatsTab } from '../components/ChatsTab';
import { CommunityMenu } from '../components/CommunityMenu';
import { FilesTab } from '../components/FilesTab';

const TAB_NAMES = ['chats', 'files', 'catalog'];

function CommunityHeader({ tab, overline }) {
  const { t } = useTranslation('chat');
  const unreadCount = useUnreadChatCount();
  const defaultOverline =
    tab === 'chats' && unreadCount > 0
      ? t('list.unreadChats', { count: unreadCount })
      : t(`overlines.${tab}`);
  return (
    <ScreenHeader overline={overline ?? defaultOverline} title={t('modules.community')}>
      <CommunityMenu />
      {tab === 'chats' ? (
        <IconButton
          icon={SquarePen}
          label={t('newChat.title')}
          variant="primary"
          onPress={() => router.push('/chat/new')}
        />
      ) : null}
    </ScreenHeader>
  );
}

export function CommunityScreen() {
  const { t } = useTranslation('chat');
  const tab = useSegment('community', TAB_NAMES);
  const switcher = (
    <SegmentedControl
      options={TAB_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={tab}
      onChange={(value) => router.setParams({ tab: value })}
    />
  );

  if (tab === 'catalog') {
    return (
      <Screen>
        <CatalogTab
          renderScreenHeader={(overline) => <CommunityHeader tab={tab} overline={overline} />}
          header={switcher}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <CommunityHeader tab={tab} />
      {tab === 'chats' ? <ChatsTab header={switcher} /> : <FilesTab header={switcher} />}
    </Screen>
  );
}
