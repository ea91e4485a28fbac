import { router, useLocalSearchParams } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { CatalogTab } from '../../catalog/components/CatalogTab';
import { useUnreadChatCount } from '../api';
import { ChatsTab } from '../components/ChatsTab';
import { CommunityMenu } from '../components/CommunityMenu';
import { FilesTab } from '../components/FilesTab';

const TAB_COMPONENTS = { chats: ChatsTab, files: FilesTab, catalog: CatalogTab };
const TAB_NAMES = Object.keys(TAB_COMPONENTS);

export function CommunityScreen() {
  const { t } = useTranslation('chat');
  const params = useLocalSearchParams();
  const unreadCount = useUnreadChatCount();
  const tab = TAB_NAMES.includes(params.tab) ? params.tab : 'chats';
  const TabContent = TAB_COMPONENTS[tab];
  const overline =
    tab === 'chats' && unreadCount > 0
      ? t('list.unreadChats', { count: unreadCount })
      : t(`overlines.${tab}`);

  return (
    <Screen>
      <ScreenHeader overline={overline} title={t('modules.community')}>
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
      <TabContent
        header={
          <SegmentedControl
            options={TAB_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={(value) => router.setParams({ tab: value })}
          />
        }
      />
    </Screen>
  );
}
