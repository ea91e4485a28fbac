import Ban from 'lucide-react-native/icons/ban';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserX from 'lucide-react-native/icons/user-x';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDateTime } from '../../../../lib/dates';
import { useMember } from '../../../../session/store';
import { Button, LinkButton } from '../../../../ui/controls/Button';
import { Notice } from '../../../../ui/content/Notice';
import { useBlockActions } from '../../../moderation/components/useBlockActions';
import { getPeer } from '../../formatting';
import { useRoom } from '../room/RoomContext';
import { Composer } from './Composer';
import { MessageEditor } from './MessageEditor';

export const COMPOSER_PADDING = 10;

function FooterContent({ channel, target, onClearTarget, onSend }) {
  const { t } = useTranslation('chat');
  const { rulesAcceptedAt } = useMember();
  const { restriction, openSheet } = useRoom();
  const { unblockMember } = useBlockActions();
  const { name } = channel;

  if (restriction === 'readOnly') {
    return <Notice tone="neutral" icon={Megaphone} message={t('footer.readOnly')} />;
  }
  if (restriction === 'muted') {
    const title = t('footer.mutedTitle', { time: formatDateTime(channel.mutedUntil) });
    return (
      <Notice tone="warning" icon={VolumeX} title={title} message={t('footer.mutedMessage')} />
    );
  }
  if (restriction === 'blocked') {
    const action = (
      <LinkButton
        isWrite
        title={t('member.unblock')}
        onPress={() => unblockMember(getPeer(channel))}
      />
    );
    return (
      <Notice tone="neutral" icon={Ban} message={t('footer.blocked', { name })} action={action} />
    );
  }
  if (restriction === 'unavailable') {
    return <Notice tone="neutral" icon={UserX} message={t('footer.unavailable', { name })} />;
  }
  if (!rulesAcceptedAt) {
    return <Button title={t('footer.readRules')} onPress={() => openSheet({ type: 'rules' })} />;
  }
  if (target?.mode === 'edit') {
    return (
      <MessageEditor
        key={target.message.id}
        channel={channel}
        message={target.message}
        onClose={onClearTarget}
      />
    );
  }
  return (
    <Composer
      channel={channel}
      replyTo={target?.message}
      onClearReply={onClearTarget}
      onSend={onSend}
    />
  );
}

/** The composer, or the reason why the member cannot write. */
export function RoomFooter(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="shrink gap-2 border-t border-muted bg-background px-4"
      style={{ paddingTop: COMPOSER_PADDING, paddingBottom: Math.max(bottom, COMPOSER_PADDING) }}
    >
      <FooterContent {...props} />
    </View>
  );
}
