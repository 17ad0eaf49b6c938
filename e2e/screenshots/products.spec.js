import { test } from '@playwright/test';

import { locateButton, locateField, locateText, signIn } from '../support/app';
import { chooseCsvFile } from '../support/commerce';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

const PRODUCTS_PATH = '/orders?segment=products';

test('Products', async ({ page }) => {
  await signInAsDemoOwner(page, PRODUCTS_PATH);
  await locateButton(page, /^Carrot cake/).waitFor();
  await captureState(page, 'products');

  await locateField(page, 'Search products').fill('zzz');
  await locateText(page, 'No matches').waitFor();
  await captureState(page, 'products-no-results');
  await captureLoadingAndError(page, 'products', /\/v1\/products\?/);
});

test('Product', async ({ page }) => {
  await signInAsDemoOwner(page, PRODUCTS_PATH);
  await locateButton(page, /^Carrot cake/).click();
  await locateField(page, 'Price').waitFor();
  await captureState(page, 'product');

  await locateButton(page, 'Delete product').click();
  await captureState(page, 'product-delete');
  await locateButton(page, 'Cancel').click();
  await locateButton(page, /^Currency/).click();
  await captureState(page, 'product-currency');
});

test('Products of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), PRODUCTS_PATH);
  await locateText(page, 'No products yet').waitFor();
  await captureState(page, 'products-empty');

  await locateButton(page, 'Add a product').click();
  await locateButton(page, 'Save').click();
  await captureState(page, 'product-errors');

  await locateField(page, 'Name').fill(
    'Stainless steel mixing bowl with a non-slip base, 5 litres',
  );
  await locateField(page, 'Price').fill('12490');
  await locateField(page, 'In stock').fill('12500');
  await locateButton(page, 'Save').click();
  await locateButton(page, /^Stainless/).waitFor();
  await captureState(page, 'products-long-names');
});

test('Import', async ({ page }) => {
  await signInAsDemoOwner(page, '/products/import');
  await locateButton(page, 'Choose a file').waitFor();
  await captureState(page, 'import');

  await chooseCsvFile(page, 'Choose a file', ['Name;Price;Stock', 'Scone;1,200;4', 'Pie;9;lots']);
  await locateText(page, 'What to fix').waitFor();
  await captureState(page, 'import-errors');

  const upload = new Promise((resolve) => page.route(/\/products\/import\?/, resolve));
  const lines = ['Name;Price;Stock;Supplier', 'Scone;3,20;4;Ada', 'Lemon tart;29;9;Ada'];
  await chooseCsvFile(page, 'Choose another file', lines);
  await captureState(page, 'import-progress');
  await (await upload).continue();
  await locateText(page, 'Preview').waitFor();
  await captureState(page, 'import-preview');
});
