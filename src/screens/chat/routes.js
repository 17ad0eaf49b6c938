export const stackRoutes = [
  {
    name: 'Chat',
    getComponent: () => require('./ChatScreen').ChatScreen,
    path: 'chats/:conversationId',
    getId: ({ params }) => params.conversationId,
  },
  {
    name: 'MediaViewer',
    getComponent: () => require('./MediaViewerScreen').MediaViewerScreen,
    options: { animation: 'fade' },
  },
];
