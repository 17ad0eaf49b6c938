import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/**
 * Compares plain objects and arrays by content. A memoized list row needs this, because a cache
 * update clones every item whose index changes.
 */
export function isDeepEqual(first, second) {
  return copyWithStructuralSharing(first, second) === first;
}
