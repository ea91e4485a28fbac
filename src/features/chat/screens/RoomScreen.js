import { Stack, useLocalSearchParams } from 'expo-router';

import { QueryPlaceholder } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useChannel } from '../api';
import { Room } from '../components/room/Room';
import { RoomSkeleton } from '../components/room/RoomHistory';

// From iOS 26 a right swipe anywhere goes back by default, which would take swipe-to-reply's touch.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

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
          <QueryPlaceholder query={query} skeleton={<RoomSkeleton />} />
        </>
      )}
    </Screen>
  );
}
