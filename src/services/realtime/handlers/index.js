import * as appointments from './appointments';
import * as channels from './channels';
import * as comments from './comments';
import * as conversations from './conversations';
import * as messages from './messages';
import * as orders from './orders';
import * as training from './training';

/**
 * Each module exports `handlers`, functions of `(payload, { dispatch, invalidateTags })` by event
 * name, and `polledTags`, the cache tags to refetch when those events may have been missed.
 */
const eventFamilies = [appointments, channels, comments, conversations, messages, orders, training];

export const eventHandlers = eventFamilies.flatMap((family) => Object.entries(family.handlers));
export const polledTags = eventFamilies.flatMap((family) => family.polledTags);
