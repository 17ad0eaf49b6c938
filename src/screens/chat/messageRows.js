const GROUP_INTERVAL_MS = 5 * 60_000;
const MAX_CONTEXT_LENGTH = 100;

/**
 * @typedef {object} MessageRow
 * @property {string} key Unchanged when the server's message replaces an outbox entry.
 * @property {object} message
 * @property {boolean} startsDay
 * @property {boolean} endsGroup Only a group's last bubble has a caption.
 * @property {object | null} trace The group's trace. A split reply stores it on its first part.
 */

/** Gives an outbox entry the fields of a message that the list reads. */
export function convertOutboxEntry(outboxEntry) {
  const { clientId, createdAt, text, file } = outboxEntry;
  return {
    id: clientId,
    clientId,
    author: 'owner',
    type: file ? 'file' : 'text',
    text,
    status: 'pending',
    sentAt: createdAt,
    outboxEntry,
  };
}

function needsOwnCaption({ status, editedAt, outboxEntry }) {
  return status === 'failed' || Boolean(editedAt || outboxEntry);
}

function continuesGroup(previous, message) {
  return (
    previous.author === message.author &&
    previous.status === message.status &&
    !needsOwnCaption(previous) &&
    !message.editedAt &&
    !message.trace &&
    Math.abs(Date.parse(message.sentAt) - Date.parse(previous.sentAt)) <= GROUP_INTERVAL_MS
  );
}

/**
 * @param {object[]} messages Oldest first.
 * @returns {MessageRow[]}
 */
export function buildMessageRows(messages, isSameDay) {
  const rows = [];
  for (const message of messages) {
    const previousRow = rows.at(-1);
    const startsDay = !previousRow || !isSameDay(previousRow.message.sentAt, message.sentAt);
    const isGrouped = !startsDay && continuesGroup(previousRow.message, message);
    if (isGrouped) {
      previousRow.endsGroup = false;
    }
    rows.push({
      key: message.clientId ?? message.id,
      message,
      startsDay,
      endsGroup: true,
      trace: isGrouped ? previousRow.trace : message.trace,
    });
  }
  return rows;
}

function isShortContext(rows) {
  const messages = rows.map(({ message }) => message);
  return (
    messages.every(
      ({ type, text, context }) => type === 'text' && !context && !text?.includes('\n'),
    ) && messages.map(({ text }) => text).join('').length <= MAX_CONTEXT_LENGTH
  );
}

/**
 * Returns the top row of a list that opens at `messageId`, or undefined if `rows` lacks it. Up to two
 * earlier rows are included, if they are too short to push the message out of a small screen.
 */
export function getInitialRowIndex(rows, messageId) {
  const messageIndex = rows.findIndex(({ message }) => message.id === messageId);
  return [messageIndex - 2, messageIndex - 1, messageIndex].find(
    (index) => index >= 0 && isShortContext(rows.slice(index, messageIndex)),
  );
}
