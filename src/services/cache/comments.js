import { api } from '../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../api/pagination';
import { isSuperseded, updateCacheEntries } from './cacheEntries';
import { findItem, removeItem, upsertItem } from './pages';

export const commentPages = injectPagedEndpoint('listComments');
export const postPages = injectPagedEndpoint('listCommentPosts');

// The reply form takes its initial text from this query, so it must not open on an old result.
api.enhanceEndpoints({ endpoints: { getComment: { keepUnusedDataFor: 0 } } });

function matchesFilter(comment, { needsAttention, postId }) {
  return (!postId || comment.postId === postId) && (!needsAttention || comment.needsAttention);
}

/** Writes `comment` to every cached list, unless it holds a later version. */
export function storeComment(comment) {
  return updateCacheEntries(commentPages.name, ({ pages }, filter) => {
    if (isSuperseded(comment, findItem(pages, comment.id))) {
      return;
    }
    if (matchesFilter(comment, filter)) {
      upsertItem(pages, comment, ({ createdAt }) => Date.parse(createdAt));
    } else {
      removeItem(pages, comment.id);
    }
  });
}
