import { screen } from '@testing-library/react-native';

import { business } from '../handlers/business';
import {
  failNextRequest,
  fillField,
  pauseRequests,
  pressButton,
  pressDialogButton,
  renderScreen,
  setNetworkConnected,
} from '../support';

async function renderWithEditedName(name = 'Lime Tree Bakery') {
  const context = await renderScreen('BusinessDetails');
  await fillField(context.user, 'Business name', name);
  return context;
}

test('a skeleton shows while the business loads', async () => {
  pauseRequests('get', '/business');

  await renderScreen('BusinessDetails');

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Save is disabled until a field changes', async () => {
  await renderScreen('BusinessDetails');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a saved name appears on the More tab', async () => {
  const { user, navigation } = await renderWithEditedName();

  await pressButton(user, 'Save');

  expect(await screen.findByText('Lime Tree Bakery')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('More');
});

test('a currency chosen in the sheet is saved', async () => {
  const { user } = await renderScreen('BusinessDetails');

  await pressButton(user, 'Currency, US Dollar');
  await user.press(screen.getByRole('radio', { name: /Euro/ }));
  await pressButton(user, 'Save');
  await screen.findByText('Saved');

  expect(business.currency).toBe('EUR');
});

test("a name above the server's maximum length is refused", async () => {
  const { user } = await renderWithEditedName('a'.repeat(81));

  await pressButton(user, 'Save');

  expect(await screen.findByText('Use at most 80 characters.')).toBeOnTheScreen();
});

test('Retry saves the kept input after a failure', async () => {
  failNextRequest('patch', '/business');
  const { user } = await renderWithEditedName();
  await pressButton(user, 'Save');

  await pressButton(user, 'Retry');
  await screen.findByText('Saved');

  expect(business.name).toBe('Lime Tree Bakery');
});

test('a refetch updates unedited fields and keeps the edited one', async () => {
  await renderWithEditedName();
  business.currency = 'EUR';

  await setNetworkConnected(false);
  await setNetworkConnected(true);

  expect(await screen.findByLabelText('Currency, Euro')).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Lime Tree Bakery');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('Keep editing cancels Back and keeps the changes', async () => {
  const { user } = await renderWithEditedName();

  await pressButton(user, 'Back');
  await pressDialogButton(user, 'Keep editing');

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Lime Tree Bakery');
});

test('Discard leaves without saving', async () => {
  const { user, navigation } = await renderWithEditedName();

  await pressButton(user, 'Back');
  await pressDialogButton(user, 'Discard');

  expect(navigation.getCurrentRoute().name).toBe('More');
  expect(business.name).toBe('Lemon Tree Bakery');
});
