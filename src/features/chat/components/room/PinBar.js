import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../../ui/content/Icon';
import { Text } from '../../../../ui/content/Text';
import { Touchable } from '../../../../ui/controls/Touchable';
import { usePins } from '../../api';
import { describeMessage } from '../../formatting';
import { useRoom } from './RoomContext';

/** Shows one pin. A press goes to its message, and moves the bar on to the next older pin. */
export function PinBar({ channelId }) {
  const { t } = useTranslation('chat');
  const { jumpToMessage, openSheet } = useRoom();
  const pins = usePins(channelId);
  const [shownId, setShownId] = useState(null);
  if (pins.length === 0) return null;

  const index = Math.max(
    pins.findIndex(({ id }) => id === shownId),
    0,
  );
  const message = pins[index];
  const total = pins.length;

  function openPin() {
    jumpToMessage(message.sequence);
    setShownId(pins[index + 1]?.id);
  }

  return (
    <Touchable
      className="mx-4 mb-1.5 min-h-[52px] flex-row items-center gap-3 rounded-picture bg-surface px-3.5 py-1.5"
      onPress={openPin}
      onLongPress={() => openSheet({ type: 'message', message })}
    >
      <Icon icon={Pin} size={18} />
      <View className="flex-1">
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {total > 1 ? t('pins.position', { number: index + 1, total }) : t('pins.title')}
        </Text>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.3} className="font-medium">
          {describeMessage(message)}
        </Text>
      </View>
    </Touchable>
  );
}
