import { Big } from 'big.js';

import { i18n } from '../../i18n';

/** @typedef {{ product: object, qty: number }} OrderLine A line of an order that is not saved yet. */

const MAX_LINE_QUANTITY = 10_000;

export function getMaxQuantity({ availableQuantity }) {
  return Math.min(availableQuantity ?? Infinity, MAX_LINE_QUANTITY);
}

/** Returns `lines` with `qty` units of `product`. Zero removes its line. */
export function setLineQuantity(lines, product, qty) {
  const index = lines.findIndex((line) => line.product.id === product.id);
  const updatedLines = [...lines];
  updatedLines[index === -1 ? lines.length : index] = {
    product,
    qty: Math.min(qty, getMaxQuantity(product)),
  };
  return updatedLines.filter((line) => line.qty > 0);
}

export function addProduct(lines, product) {
  const currentQuantity = lines.find((line) => line.product.id === product.id)?.qty ?? 0;
  return setLineQuantity(lines, product, currentQuantity + 1);
}

/** Returns a decimal string. */
export function calculateTotal(lines, deliveryFee = '0') {
  return lines
    .reduce((sum, { product, qty }) => sum.plus(Big(product.price).times(qty)), Big(deliveryFee))
    .toFixed();
}

/** A react-hook-form validator. */
export function validateLines(lines) {
  const currencies = new Set(lines.map(({ product }) => product.currency));
  if (currencies.size === 0) {
    return i18n.t('orders:form.itemsRequired');
  }
  return currencies.size === 1 || i18n.t('orders:form.mixedCurrencies');
}

/**
 * Returns the fields of an order that <OrderItemsCard> shows, or null unless its amounts have
 * exactly one currency.
 *
 * @param {{ fee: string, currency: string } | null} delivery Null for pickup.
 */
export function buildQuote(lines, delivery) {
  const currency = lines[0]?.product.currency;
  const deliveryFee = delivery?.fee ?? '0';
  const hasForeignFee = Big(deliveryFee).gt(0) && delivery.currency !== currency;
  if (validateLines(lines) !== true || hasForeignFee) {
    return null;
  }
  return {
    items: lines.map((line) => ({
      name: line.product.name,
      qty: line.qty,
      total: calculateTotal([line]),
    })),
    deliveryAddress: delivery ? '' : null,
    deliveryFee,
    total: calculateTotal(lines, deliveryFee),
    currency,
  };
}
