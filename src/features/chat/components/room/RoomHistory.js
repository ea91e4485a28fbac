import { useFocusEffect } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useIsOnline } from '../../../../api/useIsOnline';
import { stopPlayback } from '../../../../files/voicePlayback';
import { EmptyState } from '../../../../ui/content/EmptyState';
import { QueryPlaceholder, RefreshError } from '../../../../ui/layout/QueryView';
import { Skeleton, SkeletonBlock } from '../../../../ui/content/Skeleton';
import { useChannelPresence } from '../../hooks/useChannelPresence';
import { MessageList } from './MessageList';
import { useRoom } from './RoomContext';

const SKELETON_BUBBLES = [
  'h-16 w-3/5',
  'h-11 w-2/5',
  'h-40 w-3/5 self-end',
  'h-20 w-3/4',
  'h-11 w-1/2 self-end',
];

export function RoomSkeleton() {
  return (
    <View className="flex-1 justify-end overflow-hidden px-4 pb-3">
      <Skeleton>
        {SKELETON_BUBBLES.map((classes) => (
          <SkeletonBlock key={classes} className={`rounded-bubble ${classes}`} />
        ))}
      </Skeleton>
    </View>
  );
}

function CenteredContent({ children }) {
  return <ScrollView contentContainerClassName="grow justify-center">{children}</ScrollView>;
}

function EmptyRoom({ channel }) {
  const { t } = useTranslation('chat');
  const kind = useRoom().restriction === 'readOnly' ? 'readOnly' : channel.type;
  const message = t(`room.emptyMessage.${kind}`, { name: channel.name });
  useChannelPresence(channel, []);
  return (
    <CenteredContent>
      <EmptyState icon={MessageCircle} title={t('room.emptyTitle')} message={message} />
    </CenteredContent>
  );
}

/** The messages, or the loading, failed or empty state in their place. */
export function RoomHistory({ channel, timeline, state, rows }) {
  const isOnline = useIsOnline();
  useFocusEffect(useCallback(() => () => stopPlayback(), []));
  const query = {
    data: rows,
    error: state.error,
    isPaused: !isOnline,
    refetch: () => timeline.retry(),
  };

  if (!rows && !state.error) return <RoomSkeleton />;
  if (!rows) {
    return (
      <CenteredContent>
        <QueryPlaceholder query={query} />
      </CenteredContent>
    );
  }
  if (rows.length === 0) return <EmptyRoom channel={channel} />;
  return (
    <>
      {isOnline ? <RefreshError query={query} className="mx-4 mb-2" /> : null}
      <MessageList
        key={state.generation}
        channel={channel}
        timeline={timeline}
        state={state}
        rows={rows}
      />
    </>
  );
}
