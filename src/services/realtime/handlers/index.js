import * as channels from './channels';
import * as comments from './comments';
import * as conversations from './conversations';
import * as messages from './messages';
import * as training from './training';

/**
 * Each module exports `handlers`, functions of `(payload, { dispatch, invalidateTags })` by event
 * name, and `polledTags`, the cache tags to refetch when those events may have been missed.
 */
const eventFamilies = [channels, comments, conversations, messages, training];

export const eventHandlers = eventFamilies.flatMap((family) => Object.entries(family.handlers));
export const polledTags = eventFamilies.flatMap((family) => family.polledTags);
