import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { useDateFormatter } from '../../../hooks';
import { selectConversationOutbox } from '../../../redux/outboxSlice';
import { buildMessageRows, convertOutboxEntry } from '../messageRows';

/** Lists the loaded messages and, if they include the newest one, the outbox entries after it. */
export function useMessageRows(conversationId, { items: messages, hasPreviousPage }) {
  const { isSameDay } = useDateFormatter();
  const outboxEntries = useSelector(
    (state) => selectConversationOutbox(state, conversationId),
    shallowEqual,
  );

  return useMemo(() => {
    const storedClientIds = new Set(messages.map((message) => message.clientId));
    const unsentMessages = outboxEntries
      .filter((entry) => !hasPreviousPage && !storedClientIds.has(entry.clientId))
      .map(convertOutboxEntry);
    return buildMessageRows([...messages].reverse().concat(unsentMessages), isSameDay);
  }, [messages, hasPreviousPage, outboxEntries, isSameDay]);
}
