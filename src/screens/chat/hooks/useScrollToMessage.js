import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// FlashList restores initialScrollIndex for 100 ms after its first layout.
const CENTERING_DELAY_MS = 150;

/** Returns the FlashList props that open the list at `messageId`, if `rows` contains it. */
export function useScrollToMessage(listRef, rows, messageId) {
  const isMotionReduced = useReducedMotion();
  const [isListLoaded, setIsListLoaded] = useState(false);
  const index = rows.findIndex(({ message }) => message.id === messageId);
  const hasMessage = index !== -1;

  const centerMessage = useEffectEvent(() => {
    listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  });

  useEffect(() => {
    if (!isListLoaded || !hasMessage) {
      return undefined;
    }
    const timeoutId = setTimeout(() => centerMessage(), CENTERING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isListLoaded, hasMessage]);

  return {
    initialScrollIndex: hasMessage ? index : undefined,
    onLoad: messageId ? () => setIsListLoaded(true) : undefined,
  };
}
