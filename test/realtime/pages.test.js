import { upsertItem } from '../../src/services/cache/pages';

function upsertSequence(sequence, lastCursor) {
  const buildItem = (value) => ({ id: value, sequence: value });
  const pages = [
    { items: [9, 7].map(buildItem), nextCursor: 'second-page' },
    { items: [5, 3].map(buildItem), nextCursor: lastCursor },
  ];
  upsertItem(pages, buildItem(sequence), (item) => item.sequence);
  return pages.flatMap((page) => page.items).map((item) => item.sequence);
}

test('an item is inserted at its position across pages', () => {
  expect(upsertSequence(6, null)).toEqual([9, 7, 6, 5, 3]);
});

test('a cached item is not duplicated', () => {
  expect(upsertSequence(3, 'third-page')).toEqual([9, 7, 5, 3]);
});

test('the oldest item is appended to a complete list', () => {
  expect(upsertSequence(1, null)).toEqual([9, 7, 5, 3, 1]);
});

test('an item beyond the loaded pages is left to the next page', () => {
  expect(upsertSequence(1, 'third-page')).toEqual([9, 7, 5, 3]);
});
