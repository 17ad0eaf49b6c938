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
    // From iOS 26 a swipe anywhere goes back by default, which conflicts with panning a photo.
    options: { animation: 'fade', fullScreenGestureEnabled: false },
  },
];
