import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../../ui/content/Badge';
import { ListCell } from '../../../../ui/layout/ListCell';
import { IconButton } from '../../../../ui/controls/Button';
import { formatUnreadCount } from '../../formatting';
import { useChannelPresence } from '../../hooks/useChannelPresence';
import { useFollowEnd } from '../../hooks/useFollowEnd';
import { findAnchorIndex, listRowMessages } from '../../messageRows';
import { MessageRow } from './MessageRow';

const HIGHLIGHT_DURATION_MS = 2500;
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

const getKey = (row) => row.key;

function JumpButton({ unread, onPress }) {
  const { t } = useTranslation('chat');
  return (
    <View className="absolute bottom-3 right-4 items-center gap-1">
      {unread > 0 ? <Badge tone="solid" label={formatUnreadCount(unread)} /> : null}
      <IconButton
        icon={ChevronDown}
        label={t('room.jumpToLatest')}
        className="border border-stitch"
        onPress={onPress}
      />
    </View>
  );
}

/** Remount it, with `key`, when the timeline's `generation` changes. */
export function MessageList({ channel, timeline, state, rows }) {
  const { anchor, hasNewer, revision } = state;
  const listRef = useRef(null);
  const [initialAnchor] = useState(anchor);
  // FlashList reapplies this index for 100 ms, in which an older page can shift the rows.
  const initialIndex = findAnchorIndex(rows, initialAnchor);
  const [fadedAnchor, setFadedAnchor] = useState(null);
  const { isNearEnd, trackScroll, trackLastRow, trackLayout } = useFollowEnd(
    listRef,
    hasNewer ? null : rows.at(-1).key,
  );
  const [visibleMessages, setVisibleMessages] = useState([]);
  // A message above the cursor may still have unseen ones before it.
  useChannelPresence(
    channel,
    visibleMessages.filter(({ sequence }) => sequence <= revision),
  );

  const scrollToAnchor = useEffectEvent(() => {
    const index = findAnchorIndex(rows, anchor);
    if (index === undefined) listRef.current.scrollToEnd({ animated: true });
    else listRef.current.scrollToIndex({ index, viewPosition: 0.3, animated: true });
  });

  useEffect(() => {
    if (anchor !== initialAnchor) scrollToAnchor();
    if (!anchor.isHighlighted) return undefined;
    const timer = setTimeout(() => setFadedAnchor(anchor), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [anchor, initialAnchor]);

  const highlightedSequence =
    anchor.isHighlighted && anchor !== fadedAnchor ? anchor.sequence : null;
  const renderRow = useCallback(
    ({ item: { key, ...row } }) => (
      <MessageRow
        {...row}
        isHighlighted={listRowMessages(row).some(
          ({ sequence }) => sequence === highlightedSequence,
        )}
      />
    ),
    [highlightedSequence],
  );

  function trackSeenRows({ viewableItems }) {
    const seenRows = viewableItems.map(({ item }) => item).filter(Boolean);
    setVisibleMessages(seenRows.flatMap(listRowMessages));
    trackLastRow(seenRows.at(-1)?.key);
  }

  return (
    <View className="flex-1" onLayout={trackLayout}>
      <FlashList
        ref={listRef}
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={getKey}
        renderItem={renderRow}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : 0.15,
        }}
        onStartReached={() => timeline.loadOlder()}
        onStartReachedThreshold={1.5}
        onEndReached={() => timeline.loadNewer()}
        onEndReachedThreshold={1.5}
        onViewableItemsChanged={trackSeenRows}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onScroll={trackScroll}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {hasNewer || !isNearEnd ? (
        <JumpButton unread={channel.unread} onPress={() => timeline.open()} />
      ) : null}
    </View>
  );
}
