import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { isApiError } from '../../../api/errors';
import { useIsInForeground, useIsOffline } from '../../../hooks';
import { changeConversation } from '../../../services/cache/conversations';

/** Marks each new version of `conversation` as read while the owner can see the screen. */
export function useMarkRead(conversation) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isAppVisible = useIsInForeground();
  const isOffline = useIsOffline();

  const markRead = useEffectEvent(async () => {
    // "Mark unread" leaves the screen, and `isFocused` follows only at the next render.
    if (!conversation?.unread || !navigation.isFocused()) {
      return;
    }
    try {
      await dispatch(changeConversation(conversation, { unread: false }));
    } catch (error) {
      // After a failed request the conversation stays unread, which the Inbox shows.
      if (!isApiError(error)) {
        console.warn(`Marking conversation ${conversation.id} as read failed.`, error);
      }
    }
  });

  // Not dependent on `unread`: its rollback after a failure would repeat the request endlessly.
  useEffect(() => {
    if (isFocused && isAppVisible && !isOffline) {
      markRead();
    }
  }, [conversation?.updatedAt, isFocused, isAppVisible, isOffline]);
}
