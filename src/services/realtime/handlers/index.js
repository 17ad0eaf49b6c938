import * as account from './account';
import * as alerts from './alerts';
import * as appointments from './appointments';
import * as channels from './channels';
import * as comments from './comments';
import * as contacts from './contacts';
import * as conversations from './conversations';
import * as messages from './messages';
import * as orders from './orders';
import * as reports from './reports';
import * as training from './training';

/**
 * Each module exports `handlers`, functions of `(payload, { dispatch, invalidateTags })` by event
 * name, and `polledTags`, the cache tags to refetch when those events may have been missed.
 */
const eventFamilies = [
  account,
  alerts,
  appointments,
  channels,
  comments,
  contacts,
  conversations,
  messages,
  orders,
  reports,
  training,
];

export const eventHandlers = eventFamilies.flatMap((family) => Object.entries(family.handlers));
export const polledTags = eventFamilies.flatMap((family) => family.polledTags);
