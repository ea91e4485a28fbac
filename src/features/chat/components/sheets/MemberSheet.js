import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../../../lib/dates';
import { ActionList } from '../../../../ui/overlays/ActionSheet';
import { Section } from '../../../../ui/content/Section';
import { Sheet } from '../../../../ui/overlays/Sheet';
import { useAction } from '../../../../ui/controls/useAction';
import { useIsModerator, useMemberCard } from '../../../moderation/api';
import { useBlockActions } from '../../../moderation/components/useBlockActions';
import { useUnmute } from '../../../moderation/components/useUnmute';
import { createDirectChat } from '../../api';
import { getFirstName } from '../../formatting';
import { openChannel } from '../../navigation';
import { MemberCard } from '../MemberCard';
import { useRoom } from '../room/RoomContext';

function MemberDetails({ member, onClose }) {
  const { t } = useTranslation('chat');
  const { isGroup, blockedIds, openSheet } = useRoom();
  const { data: card } = useMemberCard(member.id);
  const { blockMember, unblockMember } = useBlockActions();
  const unmuting = useUnmute();
  const chatCreation = useAction(async () => openChannel((await createDirectChat(member.id)).id));
  const isModerator = useIsModerator();
  const name = getFirstName(member.displayName);
  const isBlocked = blockedIds.has(member.id);

  const actions = [
    isGroup &&
      card?.isAvailable !== false && {
        title: t('member.message'),
        icon: MessageCircle,
        onPress: () => chatCreation.run(),
      },
    {
      title: t('member.report', { name }),
      icon: Flag,
      onPress: () => openSheet({ type: 'report', member }),
    },
    {
      title: isBlocked ? t('member.unblock') : t('member.block', { name }),
      icon: Ban,
      isDestructive: !isBlocked,
      onPress: () => (isBlocked ? unblockMember(member) : blockMember(member)),
    },
  ];
  const muteAction = card?.mutedUntil
    ? {
        title: t('member.unmute', { name }),
        subtitle: t('member.mutedUntil', { time: formatDateTime(card.mutedUntil) }),
        icon: Volume2,
        onPress: () => unmuting.run(member),
      }
    : {
        title: t('member.mute', { name }),
        icon: VolumeX,
        onPress: () => openSheet({ type: 'mute', member }),
      };
  const markAsWrite = (action) => action && { ...action, isWrite: true };

  return (
    <>
      <MemberCard member={member} />
      <ActionList actions={actions.map(markAsWrite)} onClose={onClose} />
      {isModerator ? (
        <Section title={t('sheet.moderator')}>
          <ActionList actions={[markAsWrite(muteAction)]} onClose={onClose} />
        </Section>
      ) : null}
    </>
  );
}

/** A member's card. */
export function MemberSheet({ member, onClose }) {
  return (
    <Sheet visible={Boolean(member)} label={member?.displayName} onClose={onClose}>
      {member ? <MemberDetails member={member} onClose={onClose} /> : null}
    </Sheet>
  );
}
