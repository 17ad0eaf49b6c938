import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { usePreviewBotReplyMutation } from '../../../api/generated/endpoints';

/**
 * @typedef {object} PreviewTurn A message, which is pending until it has a `reply` or an `error`.
 * @property {string} id
 * @property {string} text
 * @property {object} [reply]
 * @property {object} [error]
 * @property {boolean} [isRestarted] The server had expired the earlier turns.
 */

/** A multi-turn chat with the bot that the server keeps out of the inbox. */
export function useBotPreview({ customerName, channelKind }) {
  const [requestReply] = usePreviewBotReplyMutation();
  const [turns, setTurns] = useState([]);
  const previewId = turns.findLast((turn) => turn.reply)?.reply.previewId;

  /** Passing the `id` of a failed turn retries it, at the end of the chat. */
  async function sendText(text, id = randomUUID()) {
    setTurns((current) => [...current.filter((turn) => turn.id !== id), { id, text }]);
    const body = { text, customerName, channelKind };
    const firstResult = await requestReply({ body: { ...body, previewId } });
    const isRestarted = Boolean(previewId) && firstResult.error?.status === 404;
    const { data: reply, error } = isRestarted ? await requestReply({ body }) : firstResult;
    // After clearTurns no turn has this id, so a late reply is dropped.
    setTurns((current) =>
      current.map((turn) => (turn.id === id ? { ...turn, reply, error, isRestarted } : turn)),
    );
  }

  return {
    turns,
    isReplyPending: turns.some((turn) => !turn.reply && !turn.error),
    sendText,
    clearTurns: () => setTurns([]),
  };
}
