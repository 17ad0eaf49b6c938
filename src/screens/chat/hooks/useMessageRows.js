import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { useDateFormatter } from '../../../hooks';
import { selectConversationOutbox } from '../../../redux/outboxSlice';
import { buildMessageRows, convertOutboxEntry } from '../messageRows';

/** Merges the stored `messages`, newest first, with the conversation's outbox entries. */
export function useMessageRows(conversationId, messages) {
  const { isSameDay } = useDateFormatter();
  const outboxEntries = useSelector(
    (state) => selectConversationOutbox(state, conversationId),
    shallowEqual,
  );

  return useMemo(() => {
    const storedClientIds = new Set(messages.map((message) => message.clientId));
    const unsentMessages = outboxEntries
      .filter((entry) => !storedClientIds.has(entry.clientId))
      .map(convertOutboxEntry);
    return buildMessageRows([...messages].reverse().concat(unsentMessages), isSameDay);
  }, [messages, outboxEntries, isSameDay]);
}
