import { http, HttpResponse } from 'msw';

import { buildApiUrl, createPageResponse } from '../support/api';

/** The stored comments, newest first. Emptied before each test. */
export const comments = [];

const findComment = (commentId) => comments.find(({ id }) => id === commentId);

function updateComment(commentId, changes) {
  const updatedAt = new Date().toISOString();
  return HttpResponse.json(Object.assign(findComment(commentId), changes, { updatedAt }));
}

function listComments({ request }) {
  const query = Object.fromEntries(new URL(request.url).searchParams);
  const items = comments.filter(
    (comment) =>
      (!query.postId || comment.postId === query.postId) &&
      (!query.needsAttention || comment.needsAttention),
  );
  return createPageResponse(request, items);
}

function listPosts({ request }) {
  const postsById = new Map(
    comments.map(({ post, channel, commentedAt }) => [
      post.postId,
      { ...post, id: post.postId, channel, lastCommentAt: commentedAt },
    ]),
  );
  return createPageResponse(request, [...postsById.values()]);
}

export function createHandlers() {
  comments.length = 0;
  return [
    http.get(buildApiUrl('/comments'), listComments),
    http.get(buildApiUrl('/comments/posts'), listPosts),
    http.get(buildApiUrl('/comments/summary'), () =>
      HttpResponse.json({
        needsAttentionCount: comments.filter((comment) => comment.needsAttention).length,
      }),
    ),
    http.get(buildApiUrl('/comments/:id'), ({ params }) =>
      HttpResponse.json(findComment(params.id)),
    ),
    http.patch(buildApiUrl('/comments/:id'), async ({ params, request }) =>
      updateComment(params.id, await request.json()),
    ),
    http.put(buildApiUrl('/comments/:id/reply'), async ({ params, request }) =>
      updateComment(params.id, {
        status: 'pending',
        unsentText: (await request.json()).text,
        replyAuthor: 'owner',
        failureReason: null,
        needsAttention: false,
      }),
    ),
    http.post(buildApiUrl('/comments/:id/hide'), ({ params }) =>
      updateComment(params.id, { status: 'hidden' }),
    ),
  ];
}
