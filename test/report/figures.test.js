import {
  computeCountChange,
  computeRevenueChange,
  formatShare,
} from '../../src/screens/report/figures';

test.each([
  [118, 100, { direction: 'up', size: '18%' }],
  [50, 100, { direction: 'down', size: '50%' }],
  [3, 1, { direction: 'up', size: '2' }],
  [1201, 1, { direction: 'up', size: '1,200' }],
  [1200, 0, null],
  [1001, 1000, { direction: 'up', size: '1' }],
  [7, 7, null],
])('the change to %d from %d is %j', (count, previousCount, expectedChange) => {
  expect(computeCountChange({ count, previousCount })).toEqual(expectedChange);
});

test('a revenue change below 1% is an amount', () => {
  const change = computeRevenueChange({
    currency: 'USD',
    amount: '1002.00',
    previousAmount: '1000.00',
  });

  expect(change).toEqual({ direction: 'up', size: '$2.00' });
});

test('a share is 0% or 100% only if it is exact', () => {
  expect([0, 0.001, 0.999, 1].map(formatShare)).toEqual(['0%', '1%', '99%', '100%']);
});
