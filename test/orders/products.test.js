import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { shop } from '../handlers/orders';
import {
  advanceTime,
  buildApiUrl,
  failNextRequest,
  fillField,
  pauseRequests,
  pressButton,
  pressDialogButton,
  recordRequests,
  renderScreen,
  server,
} from '../support';
import { buildProduct } from '../support/commerceFactories';

function buildPickResult(name, type) {
  return { status: 'picked', file: { uri: `file:///${name}`, name, type, size: 900 } };
}

async function fillNewProduct() {
  const result = await renderScreen('NewProduct');
  await fillField(result.user, 'Name', 'Scone');
  await fillField(result.user, 'Price', '3,20');
  await fillField(result.user, 'In stock', '12');
  return result;
}

async function previewImport(overrides) {
  const counts = { createdCount: 2, updatedCount: 1, unchangedCount: 0, errorCount: 0 };
  const report = { ...counts, items: [], errors: [], ignoredColumns: [], ...overrides };
  server.use(http.post(buildApiUrl('/products/import'), () => HttpResponse.json(report)));
  const requests = recordRequests('post', '/products/import');
  const { user, services } = await renderScreen('ProductImport');
  services.mediaPicker.pickDocument.mockResolvedValue(buildPickResult('stock.csv', 'text/csv'));
  await pressButton(user, 'Choose a file');
  return { user, requests };
}

test('a stock adjustment shows at once and is rolled back on failure', async () => {
  shop.products.push(buildProduct({ stock: 5 }));
  failNextRequest('post', '/products/:id/stock-adjustments');
  const resumeRequests = pauseRequests('post', '/products/:id/stock-adjustments');
  const { user } = await renderScreen('Orders', { params: { segment: 'products' } });

  await pressButton(user, 'One more Lemon tart');
  expect(await screen.findByLabelText('Lemon tart: 6')).toBeOnTheScreen();

  resumeRequests();
  expect(await screen.findByLabelText('Lemon tart: 5')).toBeOnTheScreen();
});

test('consecutive stock adjustments reload the list once', async () => {
  shop.products.push(buildProduct());
  const { user } = await renderScreen('Orders', { params: { segment: 'products' } });
  await screen.findByText('Lemon tart');
  const requests = recordRequests('get', '/products');

  await pressButton(user, 'One more Lemon tart');
  await advanceTime(500);
  await pressButton(user, 'One more Lemon tart');
  await advanceTime(3000);

  expect(requests).toHaveLength(1);
});

test('reserved units cannot be removed from stock', async () => {
  shop.products.push(buildProduct({ stock: 2, reserved: 2 }));

  await renderScreen('Orders', { params: { segment: 'products' } });

  expect(await screen.findByText('2 reserved')).toBeOnTheScreen();
  expect(screen.getByLabelText('One less Lemon tart')).toBeDisabled();
});

test('a new product is saved with a decimal price', async () => {
  const { user } = await fillNewProduct();

  await pressButton(user, 'Save');

  await screen.findByText('Saved');
  expect(shop.products).toMatchObject([{ name: 'Scone', price: '3.20', stock: 12 }]);
});

test('retrying a failed photo upload creates no second product', async () => {
  failNextRequest('put', '/products/:id/image');
  const { user, services } = await fillNewProduct();
  services.mediaPicker.pickFromLibrary.mockResolvedValue(buildPickResult('a.jpg', 'image/jpeg'));
  await pressButton(user, 'Add photo');

  await pressButton(user, 'Save');
  await pressButton(user, 'Retry');

  await screen.findByText('Saved');
  expect(shop.products).toMatchObject([{ name: 'Scone', image: { id: 'image-1' } }]);
});

test('editing a product keeps a sale made while the form was open', async () => {
  shop.products.push(buildProduct({ stock: 5 }));
  const { user } = await renderScreen('Product', { params: { productId: 'product-1' } });
  await fillField(user, 'Price', '30');

  shop.products[0].stock = 3;
  await pressButton(user, 'Save');

  await screen.findByText('Saved');
  expect(shop.products[0]).toMatchObject({ price: '30', stock: 3 });
});

test('a product is deleted after a confirmation', async () => {
  shop.products.push(buildProduct());
  const { user } = await renderScreen('Product', { params: { productId: 'product-1' } });

  await pressButton(user, 'Delete product');
  await pressDialogButton(user, 'Delete');

  await screen.findByText('Product deleted');
  expect(shop.products).toEqual([]);
});

test('a link to a deleted product explains its absence', async () => {
  await renderScreen('Product', { params: { productId: 'product-1' } });

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

test('an import is saved only after its preview', async () => {
  const { user, requests } = await previewImport();

  await pressButton(user, 'Import 3 products');

  await screen.findByText('3 products imported');
  expect(requests.map(({ query }) => query.dryRun)).toEqual(['true', 'false']);
});

test('a file with a row error names the cell and cannot be imported', async () => {
  await previewImport({ errorCount: 1, errors: [{ row: 4, cell: 'B4', message: 'No price.' }] });

  expect(await screen.findByText('Row 4 · cell B4')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Import 3 products')).not.toBeOnTheScreen();
});
