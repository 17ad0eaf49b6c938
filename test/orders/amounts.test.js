import {
  addProduct,
  buildQuote,
  calculateTotal,
  validateLines,
} from '../../src/screens/orders/orderLines';
import { parseAmount, validateAmount } from '../../src/screens/payments/amounts';
import { buildProduct } from '../support/commerceFactories';

test.each([
  ['12,50', '12.50'],
  [' 12.5 ', '12.5'],
  [',5', '0.5'],
  ['12.', '12'],
  ['١٢٫٥', '12.5'],
  ['1.200,50', null],
  ['-3', null],
  ['', null],
])('parseAmount(%j) is %j', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test('three digits after a separator are valid only in a currency with that precision', () => {
  expect(validateAmount('1,200', 'USD')).toMatch(/thousands separators/);
  expect(validateAmount('1,200', 'KWD')).toBe(true);
});

test('a total has no binary rounding error', () => {
  const lines = [{ product: buildProduct({ price: '0.10' }), qty: 3 }];

  expect(calculateTotal(lines, '0.40')).toBe('0.7');
});

test('a quantity stops at the available stock', () => {
  const product = buildProduct({ stock: 3, reserved: 1 });

  expect(addProduct([{ product, qty: 2 }], product)).toEqual([{ product, qty: 2 }]);
});

test('lines in different currencies are refused', () => {
  const lines = ['USD', 'EUR'].map((currency) => ({ product: buildProduct({ currency }), qty: 1 }));

  expect(validateLines(lines)).toMatch(/different currencies/);
});

test('a delivery fee in another currency gives no total', () => {
  const lines = [{ product: buildProduct({ currency: 'EUR' }), qty: 1 }];

  expect(buildQuote(lines, { fee: '5.00', currency: 'USD' })).toBeNull();
});
