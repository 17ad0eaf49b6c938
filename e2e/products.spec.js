import { expect } from '@playwright/test';

import { locateButton, locateField } from './support/app';
import { chooseCsvFile } from './support/commerce';
import { test } from './support/shop';

test.beforeEach(async ({ page, owner: _owner }) => {
  await page.getByRole('tab', { name: 'Orders' }).click();
});

test('an import adds new products and updates existing ones', async ({ page }) => {
  await page.getByRole('tab', { name: 'Products & stock' }).click();
  await locateButton(page, 'Import products').click();

  await chooseCsvFile(page, 'Choose a file', [
    'Name;Price;Stock',
    'Scone;3,20;4',
    'Lemon tart;29;9',
  ]);
  await locateButton(page, 'Import 2 products').click();

  await expect(locateButton(page, 'Scone, $3.20')).toBeVisible();
  await expect(locateButton(page, 'Lemon tart, $29.00')).toBeVisible();
});

test('a new product is saved with its photo', async ({ page, owner }) => {
  await page.getByRole('tab', { name: 'Products & stock' }).click();
  await locateButton(page, 'New product').click();
  const fileChooser = page.waitForEvent('filechooser');
  await locateButton(page, 'Add photo').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await locateField(page, 'Name').fill('Apple pie');
  await locateField(page, 'Price').fill('12,50');
  await page.getByRole('switch', { name: 'Unlimited stock' }).click();

  await locateButton(page, 'Save').click();

  await expect(locateButton(page, 'Apple pie, $12.50')).toBeVisible();
  const [product] = (await owner.api.get('/products')).items;
  expect(product).toMatchObject({ unlimited: true, image: { url: expect.any(String) } });
});

test('a paid manual order deducts its stock', async ({ page, owner }) => {
  await locateButton(page, 'New order').click();
  await locateField(page, 'Customer').fill('Noor Haddad');
  await locateButton(page, 'Add item').click();
  await locateButton(page, /^Lemon tart/).click();
  await locateButton(page, 'One more Lemon tart').click();
  await locateButton(page, /^Payment,/).click();
  await page.getByRole('radio', { name: 'Already paid' }).click();

  await locateButton(page, 'Create order · $56.00').click();

  await expect(locateButton(page, /^Noor Haddad, .*\$56\.00, .*Paid$/)).toBeVisible();
  expect((await owner.api.get('/products')).items).toMatchObject([{ stock: 4 }]);
});
