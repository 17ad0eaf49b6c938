import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Within this fraction of the viewport from the bottom, the list follows new messages. */
export const AUTOSCROLL_THRESHOLD = 0.2;

/**
 * Tracks whether the owner has scrolled away from the newest of `rows`, and scrolls back. It is
 * inactive while `hasNewerPage`, whose rows would be counted as new messages.
 */
export function useScrollToNewest(listRef, rows, hasNewerPage) {
  const isMotionReduced = useReducedMotion();
  // The newest row at the time that the owner scrolled away, or null while near the bottom.
  const [lastSeenKey, setLastSeenKey] = useState(null);
  const viewportHeightRef = useRef(0);
  const newestRow = rows.at(-1);
  const newestUnsentKey = newestRow.message.outboxEntry && newestRow.key;
  const lastSeenIndex = rows.findIndex((row) => row.key === lastSeenKey);

  // The owner's own message is shown wherever the list was.
  useEffect(() => {
    if (newestUnsentKey) {
      listRef.current.scrollToEnd({ animated: !isMotionReduced });
    }
  }, [newestUnsentKey, listRef, isMotionReduced]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isNearEnd = distanceToEnd <= layoutMeasurement.height * AUTOSCROLL_THRESHOLD;
    setLastSeenKey((key) => (isNearEnd || hasNewerPage ? null : (key ?? newestRow.key)));
  }

  /** A growing composer or a new banner would otherwise push the newest message out of view. */
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height < viewportHeightRef.current && lastSeenKey === null) {
      listRef.current.scrollToEnd({ animated: false });
    }
    viewportHeightRef.current = layout.height;
  }

  return {
    isScrolledAway: lastSeenKey !== null,
    newMessageCount: lastSeenIndex === -1 ? 0 : rows.length - 1 - lastSeenIndex,
    handleScroll,
    handleLayout,
    scrollToNewest: () => listRef.current.scrollToEnd({ animated: !isMotionReduced }),
  };
}
