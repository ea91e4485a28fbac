import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../ui/content/Avatar';
import { LinkButton } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row } from '../../../ui/content/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useBlockedMembers } from '../api';
import { useBlockActions } from '../components/useBlockActions';

export function BlockedMembersScreen() {
  const { t } = useTranslation('moderation');
  const query = useBlockedMembers();
  const { unblockMember } = useBlockActions();
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('modules.community')} title={t('blocked.title')} />
      <PagedList
        query={query}
        renderItem={(member) => (
          <Row
            leading={<Avatar name={member.displayName} url={member.avatarUrl} />}
            title={member.displayName}
            subtitle={`@${member.username}`}
            trailing={
              <LinkButton
                isWrite
                title={t('blocked.unblock')}
                onPress={() => unblockMember(member)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon={Ban}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
