import { useEffect, useRef, useState } from 'react';

const FOLLOW_DISTANCE = 80;
const NEAR_END_DISTANCE = 240;

/**
 * Once the row with `latestKey` has been on screen, scroll to each newer one, until the member
 * scrolls up. FlashList's own threshold loses the end when rows arrive during its scroll.
 */
export function useFollowEnd(listRef, latestKey) {
  const isFollowingRef = useRef(false);
  const offsetRef = useRef(0);
  const heightRef = useRef(0);
  const [isNearEnd, setIsNearEnd] = useState(true);

  useEffect(() => {
    if (isFollowingRef.current && latestKey) listRef.current.scrollToEnd({ animated: true });
  }, [listRef, latestKey]);

  function trackLastRow(lastVisibleKey) {
    const isLatestVisible = lastVisibleKey === latestKey;
    if (isLatestVisible) isFollowingRef.current = true;
    // A list that opens at its first row has had no scroll event.
    if (offsetRef.current === 0) setIsNearEnd(isLatestVisible);
  }

  function trackScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isScrollingUp = contentOffset.y < offsetRef.current;
    offsetRef.current = contentOffset.y;
    if (isScrollingUp && distanceToEnd > FOLLOW_DISTANCE) isFollowingRef.current = false;
    setIsNearEnd(distanceToEnd < NEAR_END_DISTANCE);
  }

  /** The keyboard shortens the list without scrolling it, which would hide the latest rows. */
  function trackLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < heightRef.current;
    heightRef.current = layout.height;
    if (hasShrunk && isFollowingRef.current && latestKey) {
      listRef.current.scrollToEnd({ animated: false });
    }
  }

  return { isNearEnd, trackScroll, trackLastRow, trackLayout };
}
