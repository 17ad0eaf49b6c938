import { api } from '../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../api/pagination';
import { contactDeleted } from '../../redux/actions';

export const contactPages = injectPagedEndpoint('listContacts');

const DEPENDENT_TAGS = [
  'Alerts',
  'Appointments',
  'Contacts',
  'Conversations',
  'InboxSummary',
  'Messages',
  'Orders',
];

/**
 * Removes a deleted contact's chats, drafts and queued sends from the phone.
 *
 * @param {{ id: string, conversationIds: string[] }} deletion
 */
export function evictContact(deletion) {
  return (dispatch) => {
    dispatch(contactDeleted(deletion));
    dispatch(api.util.invalidateTags(DEPENDENT_TAGS));
  };
}
