const getId = ({ params }) => params.contactId;

export const stackRoutes = [
  {
    name: 'Contacts',
    getComponent: () => require('./ContactsScreen').ContactsScreen,
    path: 'contacts',
  },
  {
    name: 'Contact',
    getComponent: () => require('./ContactScreen').ContactScreen,
    path: 'contacts/:contactId',
    getId,
  },
  {
    name: 'ContactNotes',
    getComponent: () => require('./ContactNotesScreen').ContactNotesScreen,
    path: 'contacts/:contactId/notes',
    getId,
  },
];
