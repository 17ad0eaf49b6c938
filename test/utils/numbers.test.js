import { formatFileSize } from '../../src/utils/numbers';

test.each([
  [12, '1 KB'],
  [245_760, '240 KB'],
  [1_572_864, '1.5 MB'],
  [26_214_400, '25 MB'],
])('formatFileSize(%d) returns %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
