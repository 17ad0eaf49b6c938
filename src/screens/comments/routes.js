export const stackRoutes = [
  {
    name: 'CommentReply',
    getComponent: () => require('./CommentReplyScreen').CommentReplyScreen,
    path: 'comments/:commentId',
    getId: ({ params }) => params.commentId,
  },
];
