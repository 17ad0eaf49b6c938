import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMarkAlertsSeenMutation } from '../../../api/generated/endpoints';
import { useIsInForeground, useIsOffline } from '../../../hooks';
import { useUnseenAlertCount } from './useUnseenAlertCount';

/** Marks a conversation's alerts as seen while the owner can see its chat. */
export function useMarkChatAlertsSeen(conversationId) {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOffline = useIsOffline();
  const unseenCount = useUnseenAlertCount();
  const [markAlertsSeen] = useMarkAlertsSeenMutation();

  useEffect(() => {
    if (unseenCount > 0 && isFocused && isInForeground && !isOffline) {
      markAlertsSeen({ body: { conversationId } });
    }
  }, [conversationId, unseenCount, isFocused, isInForeground, isOffline, markAlertsSeen]);
}
