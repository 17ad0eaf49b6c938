import { test } from '@playwright/test';

import { locateButton, locateField, locateText, openChat, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import {
  captureLoadingAndError,
  captureOffline,
  captureState,
  LONG_NAME,
  signInAsDemoOwner,
} from './capture';

async function openDemoOrder(page, params) {
  const { api } = await signInAsDemoOwner(page, '/orders');
  const { items } = await api.get('/orders', { params });
  await page.goto(`/orders/${items[0].id}`);
  await locateButton(page, 'Edit order').waitFor();
}

test('Orders', async ({ page }) => {
  await signInAsDemoOwner(page, '/orders');
  await locateButton(page, /Check receipt$/).waitFor();
  await captureState(page, 'orders');
  await captureOffline(page, 'orders');
  await captureLoadingAndError(page, 'orders', /\/v1\/orders(\?|$)/);
});

test('Order search', async ({ page }) => {
  await signInAsDemoOwner(page, '/orders/search');
  await locateField(page, 'Customer or order number').fill('zzz');
  await locateText(page, 'No matches').waitFor();
  await captureState(page, 'order-search-no-results');

  await locateField(page, 'Customer or order number').fill('lucia');
  await locateButton(page, /^Lucía Moreno.*Fulfilled$/).waitFor();
  await captureState(page, 'order-search');
});

for (const status of ['draft', 'fulfilled', 'cancelled']) {
  test(`a ${status} order`, async ({ page }) => {
    await openDemoOrder(page, { status });
    await captureState(page, `order-${status}`);
  });
}

test('an order with a receipt', async ({ page }) => {
  await openDemoOrder(page, { toCheck: true });
  await captureState(page, 'order-receipt');
  await locateButton(page, 'Reject').click();
  await captureState(page, 'order-receipt-rejection');
  await locateButton(page, 'Not now').click();
  await locateButton(page, 'Edit order').click();
  await captureState(page, 'order-edit');
});

test('a paid order', async ({ page }) => {
  await openDemoOrder(page, { status: 'paid' });
  await captureState(page, 'order-paid');
  await locateButton(page, 'Cancel order').click();
  await captureState(page, 'order-restock');
  await captureLoadingAndError(page, 'order', /\/api\/v1\/orders\//);
});

test('Receipt in a chat', async ({ page }) => {
  await signInAsDemoOwner(page, '/');
  await openChat(page, 'Lucía Moreno');
  await captureState(page, 'chat-receipt');
  await locateButton(page, 'Approve').click();
  await captureState(page, 'chat-receipt-approval');
});

test('New order', async ({ page }) => {
  await signInAsDemoOwner(page, '/orders/new');
  await locateButton(page, 'Create order').click();
  await captureState(page, 'order-new-errors');

  await locateButton(page, 'Choose a contact').click();
  await locateButton(page, /^Maya Singh/).waitFor();
  await captureState(page, 'order-new-contacts');
  await locateButton(page, /^Maya Singh/).click();
  await locateButton(page, 'Add item').click();
  await locateButton(page, /^Carrot cake/).waitFor();
  await captureState(page, 'order-new-products');
  await locateButton(page, /^Carrot cake/).click();
  await captureState(page, 'order-new');
});

test('an order with long names and a large total', async ({ page }) => {
  const owner = await registerOwner();
  const { id: productId } = await owner.api.post('/products', {
    name: 'Three-tier wedding cake with sugar flowers and gold leaf',
    price: '1850000',
    currency: 'COP',
    unlimited: true,
  });
  await owner.api.post('/orders', { customerName: LONG_NAME, items: [{ productId, qty: 12 }] });
  await signIn(page, owner, '/orders');
  await locateButton(page, /Unpaid/).waitFor();
  await captureState(page, 'orders-long-names');

  await locateButton(page, /Unpaid/).click();
  await locateButton(page, 'Mark paid').waitFor();
  await captureState(page, 'order-long-names');
});

test('Orders of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), '/orders');
  await locateText(page, 'No orders yet').waitFor();
  await captureState(page, 'orders-empty');
  await locateButton(page, 'To check').click();
  await locateText(page, 'No receipts to check').waitFor();
  await captureState(page, 'orders-no-results');

  await locateButton(page, 'New order').click();
  await locateButton(page, 'Add item').click();
  await locateText(page, 'Nothing to sell yet').waitFor();
  await captureState(page, 'order-new-no-products');
});

test('Payment and delivery', async ({ page }) => {
  await signInAsDemoOwner(page, '/bot/payment');
  await locateField(page, 'Delivery fee (USD)').waitFor();
  await captureState(page, 'payment-settings');

  await locateField(page, 'Delivery fee (USD)').fill('1,200');
  await locateButton(page, 'Save').click();
  await captureState(page, 'payment-settings-errors');
});
