import { evictContact } from '../../cache/contacts';

export const polledTags = [];

export const handlers = {
  'contact.deleted': (deletion, { dispatch }) => dispatch(evictContact(deletion)),
};
