import { api } from '../../api/generated/endpoints';

const BATCH_INTERVAL_MS = 500;

/** Batches invalidations, so that a burst of events refetches each query once. */
export function createTagInvalidator(dispatch) {
  const pendingTags = new Set();
  let timeoutId = null;

  function flushTags() {
    dispatch(api.util.invalidateTags([...pendingTags]));
    pendingTags.clear();
    timeoutId = null;
  }

  return {
    invalidateTags(tags) {
      tags.forEach((tag) => pendingTags.add(tag));
      timeoutId ??= setTimeout(flushTags, BATCH_INTERVAL_MS);
    },
    cancelInvalidation: () => clearTimeout(timeoutId),
  };
}
