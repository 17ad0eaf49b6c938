import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { injectPagedEndpoint } from '../../src/api/pagination';
import { EmptyState, PagedList, SkeletonRows, Text } from '../../src/components';
import { usePagedList } from '../../src/hooks';
import {
  buildApiUrl,
  failNextRequest,
  pauseRequests,
  pressButton,
  renderComponent,
  server,
} from '../support';

const productPages = injectPagedEndpoint('listProducts');

function ProductList() {
  return (
    <PagedList
      list={usePagedList(productPages)}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      skeleton={<SkeletonRows />}
      emptyState={<EmptyState title="No products" />}
    />
  );
}

function createPage(ids, nextCursor = null) {
  return HttpResponse.json({ items: ids.map((id) => ({ id })), nextCursor });
}

/** Responds to successive requests with `responses`, and returns the cursors that were sent. */
function queueResponses(...responses) {
  const cursors = [];
  server.use(
    http.get(buildApiUrl('/products'), ({ request }) => {
      cursors.push(new URL(request.url).searchParams.get('cursor'));
      return responses.shift();
    }),
  );
  return cursors;
}

test('the skeleton shows until the first page arrives', async () => {
  pauseRequests('get', '/products');

  await renderComponent(<ProductList />);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a list without items shows the empty state', async () => {
  queueResponses(createPage([]));

  await renderComponent(<ProductList />);

  expect(await screen.findByText('No products')).toBeOnTheScreen();
});

test('Retry loads a first page that failed', async () => {
  queueResponses(createPage(['tart']));
  failNextRequest('get', '/products');
  const { user } = await renderComponent(<ProductList />);

  await pressButton(user, 'Retry');

  expect(await screen.findByText('tart')).toBeOnTheScreen();
});

test("reaching the end requests the page at the server's cursor", async () => {
  const cursors = queueResponses(createPage(['tart'], 'page-2'), createPage(['loaf']));

  await renderComponent(<ProductList />);
  await screen.findByText('loaf');

  expect(cursors).toEqual([null, 'page-2']);
});

test('an item that is in two pages shows once', async () => {
  queueResponses(createPage(['tart'], 'page-2'), createPage(['tart', 'loaf']));

  await renderComponent(<ProductList />);
  await screen.findByText('loaf');

  expect(screen.getAllByText('tart')).toHaveLength(1);
});

test('Retry appends a next page that failed', async () => {
  queueResponses(createPage(['tart'], 'page-2'), HttpResponse.error(), createPage(['loaf']));
  const { user } = await renderComponent(<ProductList />);
  await screen.findByText('Couldn’t load more.');

  await pressButton(user, 'Retry');

  expect(await screen.findByText('loaf')).toBeOnTheScreen();
  expect(screen.getByText('tart')).toBeOnTheScreen();
});

test('an unknown operationId is refused by name', () => {
  expect(() => injectPagedEndpoint('listUnknown')).toThrow('"listUnknown"');
});
