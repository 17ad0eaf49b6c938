import { CommentReplyScreen } from './CommentReplyScreen';

export const stackRoutes = [
  {
    name: 'CommentReply',
    component: CommentReplyScreen,
    path: 'comments/:commentId',
    getId: ({ params }) => params.commentId,
  },
];
