import { ChatScreen } from './ChatScreen';
import { MediaViewerScreen } from './MediaViewerScreen';

export const stackRoutes = [
  {
    name: 'Chat',
    component: ChatScreen,
    path: 'chats/:conversationId',
    getId: ({ params }) => params.conversationId,
  },
  { name: 'MediaViewer', component: MediaViewerScreen, options: { animation: 'fade' } },
];
