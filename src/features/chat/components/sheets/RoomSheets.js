import { useHasOpened } from '../../../../ui/overlays/lazyOverlay';
import { MuteSheet } from '../../../moderation/components/MuteSheet';
import { ReportSheet } from '../../../moderation/components/ReportSheet';
import { ChannelSheet } from './ChannelSheet';
import { MemberSheet } from './MemberSheet';
import { MessageSheet } from './MessageSheet';
import { RulesSheet } from './RulesSheet';
import { SearchSheet } from './SearchSheet';
import { UnsentSheet } from './UnsentSheet';

/** Every sheet of a room. `sheet` is `{type, message, member}` for the open one, or null. */
export function RoomSheets({ channel, sheet, onClose }) {
  if (!useHasOpened(sheet !== null)) return null;
  const getSheet = (type) => (sheet?.type === type ? sheet : {});
  return (
    <>
      <MessageSheet channel={channel} message={getSheet('message').message} onClose={onClose} />
      <UnsentSheet message={getSheet('unsent').message} onClose={onClose} />
      <MemberSheet member={getSheet('member').member} onClose={onClose} />
      <ReportSheet
        member={getSheet('report').member}
        messageId={getSheet('report').message?.id}
        onClose={onClose}
      />
      <MuteSheet member={getSheet('mute').member} onClose={onClose} />
      <ChannelSheet visible={sheet?.type === 'channel'} channel={channel} onClose={onClose} />
      <SearchSheet visible={sheet?.type === 'search'} channel={channel} onClose={onClose} />
      <RulesSheet visible={sheet?.type === 'rules'} onClose={onClose} />
    </>
  );
}
