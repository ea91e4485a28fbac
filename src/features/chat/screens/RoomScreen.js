import { useLocalSearchParams } from 'expo-router';

import { QueryPlaceholder } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { useChannel } from '../api';
import { Room } from '../components/room/Room';
import { RoomSkeleton } from '../components/room/RoomHistory';

export function RoomScreen() {
  const { id, message: messageId } = useLocalSearchParams();
  const { query, channel } = useChannel(id);
  return (
    <Screen>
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
