import { useState } from 'react';

import { usePagedList } from '../../../hooks';
import { messagePages } from '../../../services/cache/messages';

/**
 * Loads the messages around `messageId`. Without one, or if that request fails because the message
 * is gone or the phone is offline, it loads the newest messages.
 *
 * @returns A usePagedList result, whose next pages are older and whose previous pages are newer.
 */
export function useMessageHistory(conversationId, messageId) {
  const [failedMessageId, setFailedMessageId] = useState();
  const aroundMessageId = messageId === failedMessageId ? undefined : messageId;
  const history = usePagedList(messagePages, { conversationId, aroundMessageId });

  if (aroundMessageId && history.error) {
    setFailedMessageId(aroundMessageId);
  }
  return history;
}
