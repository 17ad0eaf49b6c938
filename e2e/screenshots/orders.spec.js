import { test } from '@playwright/test';

import { locateButton, locateField, locateText, openChat, signIn } from '../support/app';
import { chooseCsvFile } from '../support/commerce';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Orders', async ({ page }) => {
  await signInAsDemoOwner(page, '/orders');
  await locateButton(page, /Check receipt$/).waitFor();
  await captureState(page, 'orders');

  await locateButton(page, /Check receipt$/).click();
  await locateButton(page, 'Approve').waitFor();
  await captureState(page, 'order-receipt');
  await locateButton(page, 'Back').click();

  await locateButton(page, /, Paid$/).click();
  await locateButton(page, 'Fulfil').waitFor();
  await captureState(page, 'order-paid');
  await locateButton(page, 'Cancel order').click();
  await captureState(page, 'order-restock');

  await captureLoadingAndError(page, 'order', /\/api\/v1\/orders\//);
});

test('Receipt in a chat', async ({ page }) => {
  await signInAsDemoOwner(page, '/');
  await locateButton(page, /Receipt to check/).waitFor();
  await captureState(page, 'inbox-receipt');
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
  await captureState(page, 'order-new-contacts');
  await locateButton(page, /^Maya Singh/).click();
  await locateButton(page, 'Add item').click();
  await captureState(page, 'order-new-products');
  await locateButton(page, /^Carrot cake/).click();
  await captureState(page, 'order-new');
});

test('Products', async ({ page }) => {
  await signInAsDemoOwner(page, '/orders?segment=products');
  await locateButton(page, /^Carrot cake/).waitFor();
  await captureState(page, 'products');

  await locateButton(page, /^Carrot cake/).click();
  await locateField(page, 'Price').waitFor();
  await captureState(page, 'product');
  await locateButton(page, 'Back').click();

  await locateButton(page, 'Import products').click();
  await captureState(page, 'import');
  await chooseCsvFile(page, 'Choose a file', ['Name;Price;Stock', 'Scone;1,200;4', 'Pie;9;lots']);
  await locateText(page, 'What to fix').waitFor();
  await captureState(page, 'import-errors');
  const lines = ['Name;Price;Stock;Supplier', 'Scone;3,20;4;Ada', 'Lemon tart;29;9;Ada'];
  await chooseCsvFile(page, 'Choose another file', lines);
  await locateText(page, 'Preview').waitFor();
  await captureState(page, 'import-preview');
});

test('Orders of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), '/orders');
  await locateText(page, 'No orders yet').waitFor();
  await captureState(page, 'orders-empty');
  await locateButton(page, 'Go to products').click();
  await captureState(page, 'products-empty');

  await page.getByRole('tab', { name: 'Bot' }).click();
  await locateButton(page, /^Payment and delivery/).click();
  await page.getByRole('switch', { name: 'Offer delivery' }).click();
  await captureState(page, 'payment-settings');
});
