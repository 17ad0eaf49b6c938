const OPTIMISTIC_REASONS = ['contact_blocked', 'human_mode'];

/**
 * Returns why the bot is silent, or null. Blocking and takeover are read from their own fields,
 * which change before the server's `replySkipReason` is refetched.
 */
export function getSkipReason({ contact, mode, replySkipReason }) {
  if (contact.blocked) {
    return 'contact_blocked';
  }
  if (replySkipReason && !OPTIMISTIC_REASONS.includes(replySkipReason)) {
    return replySkipReason;
  }
  return mode === 'human' ? 'human_mode' : null;
}
