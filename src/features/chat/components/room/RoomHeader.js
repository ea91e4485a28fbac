import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { goBack } from '../../../../lib/navigation';
import { IconButton } from '../../../../ui/controls/Button';
import { BackButton } from '../../../../ui/layout/ScreenHeader';
import { Text } from '../../../../ui/content/Text';
import { mergeClasses } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/Touchable';
import { describeTyping, getPeer } from '../../formatting';
import { useTypingNames } from '../../hooks/useTyping';
import { ChannelPicture } from '../ChannelPicture';

// On a narrower screen the name needs the picture's space.
const MIN_WIDTH_FOR_PICTURE = 360;

export function RoomHeader({ channel, onOpenSheet }) {
  const { t } = useTranslation('chat');
  const hasPicture = useWindowDimensions().width >= MIN_WIDTH_FOR_PICTURE;
  const { name, memberCount } = channel;
  const peer = getPeer(channel);
  const typing = describeTyping(useTypingNames(channel.id));
  const details = [
    peer
      ? t('room.directChat')
      : memberCount !== undefined && t('room.memberCount', { count: memberCount }),
    channel.silenced && t('list.silenced'),
  ];
  const aboutSheet = peer ? { type: 'member', member: peer } : { type: 'channel' };
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-3">
      <BackButton onPress={() => goBack('/community')} />
      <Touchable
        onPress={() => onOpenSheet(aboutSheet)}
        className="min-h-11 flex-1 flex-row items-center gap-2.5"
      >
        {hasPicture ? <ChannelPicture channel={channel} size={42} /> : null}
        <View className="flex-1">
          <Text
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="font-bold"
          >
            {name}
          </Text>
          <Text
            variant="small"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className={mergeClasses('min-h-[18px]', typing && 'text-accent-text')}
          >
            {typing ?? details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Search}
        label={t('room.search')}
        onPress={() => onOpenSheet({ type: 'search' })}
      />
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={() => onOpenSheet({ type: 'channel' })}
      />
    </View>
  );
}
