import { storeComment } from '../../cache/comments';

export const polledTags = ['Comments', 'CommentPosts', 'CommentSummary'];

export const handlers = {
  'comment.updated': (comment, { dispatch, invalidateTags }) => {
    dispatch(storeComment(comment));
    invalidateTags(['CommentPosts', 'CommentSummary']);
  },
};
