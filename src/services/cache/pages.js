// Operations on the Immer draft of an infinite query's `pages`.

export function findItem(pages, id) {
  return pages.flatMap((page) => page.items).find((item) => item.id === id);
}

export function removeItem(pages, id) {
  for (const { items } of pages) {
    const index = items.findIndex((item) => item.id === id);
    if (index !== -1) {
      items.splice(index, 1);
    }
  }
}

/**
 * Stores `item` at its position in descending order of `getSortKey`. An item that sorts after the
 * loaded pages is left for the next page to bring.
 */
export function upsertItem(pages, item, getSortKey) {
  const cachedItem = findItem(pages, item.id);
  if (cachedItem && getSortKey(cachedItem) === getSortKey(item)) {
    Object.assign(cachedItem, item);
    return;
  }
  removeItem(pages, item.id);
  for (const { items, nextCursor } of pages) {
    const index = items.findIndex((otherItem) => getSortKey(otherItem) <= getSortKey(item));
    if (index !== -1 || !nextCursor) {
      items.splice(index === -1 ? items.length : index, 0, item);
      return;
    }
  }
}
