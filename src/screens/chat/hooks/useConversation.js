import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useGetConversationQuery } from '../../../api/generated/endpoints';
import { selectListedConversation } from '../../../services/cache/conversations';

// Allows for a phone clock that is slightly ahead of the server's.
const CLOCK_MARGIN_MS = 2000;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * Loads a conversation's `detail`, and refetches it when its messaging window closes. Until it
 * arrives, `conversation` is the Inbox's copy.
 */
export function useConversation(conversationId) {
  const { data: detail, error, refetch } = useGetConversationQuery({ conversationId });
  const conversation = useSelector(
    (state) => detail ?? selectListedConversation(state, conversationId),
  );
  const windowClosesAt = detail?.sendRules.windowClosesAt;

  useEffect(() => {
    const delayMs = Date.parse(windowClosesAt) + CLOCK_MARGIN_MS - Date.now();
    if (!windowClosesAt || delayMs < 0 || delayMs > MAX_TIMEOUT_MS) {
      return undefined;
    }
    const timeoutId = setTimeout(refetch, delayMs);
    return () => clearTimeout(timeoutId);
  }, [windowClosesAt, refetch]);

  return { conversation, detail, error, refetch };
}
