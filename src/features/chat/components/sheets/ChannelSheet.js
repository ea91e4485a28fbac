import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { openWebPage } from '../../../../lib/navigation';
import { useOptimisticAction } from '../../../../ui/controls/useAction';
import { ActionList } from '../../../../ui/overlays/ActionSheet';
import { Notice } from '../../../../ui/content/Notice';
import { Sheet } from '../../../../ui/overlays/Sheet';
import { Text } from '../../../../ui/content/Text';
import { showToast } from '../../../../ui/overlays/Toast';
import { setChannelSilenced } from '../../api';
import { getPeer } from '../../formatting';
import { useRoom } from '../room/RoomContext';

export function ChannelSheet({ visible, channel, onClose }) {
  const { t } = useTranslation('chat');
  const { openSheet } = useRoom();
  const { id, name, description, silenced } = channel;
  const peer = getPeer(channel);

  const toggleSilenced = useOptimisticAction(async () => {
    await setChannelSilenced(id, !silenced);
    showToast(t(silenced ? 'channel.unsilenced' : 'channel.silenced'));
  });

  const actions = [
    {
      title: t(silenced ? 'channel.unsilence' : 'channel.silence'),
      subtitle: silenced ? undefined : t('channel.silenceHint'),
      subtitleLines: 2,
      icon: silenced ? Bell : BellOff,
      isWrite: true,
      onPress: toggleSilenced,
    },
    peer && {
      title: t('channel.viewMember'),
      icon: User,
      onPress: () => openSheet({ type: 'member', member: peer }),
    },
    { title: t('saved.title'), icon: Bookmark, onPress: () => router.push('/chat/saved') },
    { title: t('rules.title'), icon: ScrollText, onPress: () => openWebPage('/rules') },
  ];
  return (
    <Sheet
      visible={visible}
      overline={t(peer ? 'room.directChat' : 'channel.overline')}
      title={name}
      onClose={onClose}
    >
      {description ? <Text className="text-secondary">{description}</Text> : null}
      {channel.planNames?.length ? (
        <Notice
          tone="neutral"
          icon={Lock}
          message={t('channel.plans', {
            names: channel.planNames.join(', '),
            count: channel.planNames.length,
          })}
        />
      ) : null}
      {channel.isReadOnly ? (
        <Notice tone="neutral" icon={Megaphone} message={t('footer.readOnly')} />
      ) : null}
      <ActionList actions={actions} onClose={onClose} />
    </Sheet>
  );
}
