import { Stack, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../lib/navigation';
import { EmptyState } from '../../../ui/content/EmptyState';
import { QueryPlaceholder } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useChannel } from '../api';
import { Room } from '../components/room/Room';
import { RoomSkeleton } from '../components/room/RoomHistory';

// From iOS 26 a right swipe anywhere goes back by default, which would take swipe-to-reply's touch.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function UnavailableRoom() {
  const { t } = useTranslation('chat');
  const action = {
    title: t('actions.goBack'),
    variant: 'secondary',
    onPress: () => goBack('/community'),
  };
  return (
    <EmptyState
      icon={Lock}
      title={t('room.unavailableTitle')}
      message={t('room.unavailableMessage')}
      action={action}
    />
  );
}

export function RoomScreen() {
  const { id, message: messageId } = useLocalSearchParams();
  const { query, channel } = useChannel(id);
  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {channel ? (
        <Room key={id} channel={channel} messageId={messageId} />
      ) : (
        <>
          <ScreenHeader hasBack />
          {query.error?.code === 'not_found' ? (
            <UnavailableRoom />
          ) : (
            <QueryPlaceholder query={query} skeleton={<RoomSkeleton />} />
          )}
        </>
      )}
    </Screen>
  );
}
