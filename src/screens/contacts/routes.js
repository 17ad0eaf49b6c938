import { ContactNotesScreen } from './ContactNotesScreen';
import { ContactScreen } from './ContactScreen';
import { ContactsScreen } from './ContactsScreen';

const getId = ({ params }) => params.contactId;

export const stackRoutes = [
  { name: 'Contacts', component: ContactsScreen, path: 'contacts' },
  { name: 'Contact', component: ContactScreen, path: 'contacts/:contactId', getId },
  { name: 'ContactNotes', component: ContactNotesScreen, path: 'contacts/:contactId/notes', getId },
];
