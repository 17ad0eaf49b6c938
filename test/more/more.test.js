import { screen } from '@testing-library/react-native';

import { OWNER } from '../handlers/auth';
import { business } from '../handlers/business';
import {
  failNextRequest,
  pressButton,
  pullToRefresh,
  renderScreen,
  setNetworkConnected,
} from '../support';

async function renderLoadedScreen() {
  await renderScreen('More');
  await screen.findByText('Lemon Tree Bakery');
}

test('the header shows the email and the language by name', async () => {
  await renderLoadedScreen();

  expect(await screen.findByText(OWNER.email)).toBeOnTheScreen();
  expect(screen.getByText('English')).toBeOnTheScreen();
});

test('a business without a name links to Business details', async () => {
  business.name = '';
  const { user, navigation } = await renderScreen('More');

  await pressButton(user, 'Add your business name');

  expect(navigation.getCurrentRoute().name).toBe('BusinessDetails');
});

test('Retry shows the business after a failed load', async () => {
  failNextRequest('get', '/business');
  const { user } = await renderScreen('More');

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Lemon Tree Bakery')).toBeOnTheScreen();
});

test('pull to refresh shows a change made elsewhere', async () => {
  await renderLoadedScreen();
  business.name = 'Lime Tree Bakery';

  await pullToRefresh();

  expect(await screen.findByText('Lime Tree Bakery')).toBeOnTheScreen();
});

test('a failed refresh is reported and keeps the loaded data', async () => {
  await renderLoadedScreen();
  failNextRequest('get', '/business');

  await pullToRefresh();

  expect(await screen.findByText(/Can’t reach Shopbell/)).toBeOnTheScreen();
  expect(screen.getByText('Lemon Tree Bakery')).toBeOnTheScreen();
});

test('the Offline banner shows only while there is no connection', async () => {
  await renderLoadedScreen();

  await setNetworkConnected(false);
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  await setNetworkConnected(true);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
