import { screen } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceDefaults } from '../../src/screens/business/deviceDefaults';
import { business } from '../handlers/business';
import { createToken, failNextRequest, fillField, pressButton, renderApp } from '../support';

function renderOnboarding() {
  Object.assign(business, { name: '', language: 'es', onboardingCompleted: false });
  return renderApp({ session: { token: createToken(), isOnboarded: false } });
}

async function completeOnboarding() {
  const { user } = await renderOnboarding();
  await fillField(user, 'Business name', 'Panadería Sol');
  await pressButton(user, 'Continue');
  return { user };
}

const findInboxTab = () => screen.findByRole('tab', { name: /^Inbox/ });
const findChannelsHeading = () => screen.findByRole('heading', { name: 'Channels' });

test("the fields default to the phone's language, time zone and currency", async () => {
  await renderOnboarding();

  expect(await screen.findByLabelText('Language, English')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time zone, Madrid')).toBeOnTheScreen();
  expect(screen.getByLabelText('Currency, Euro')).toBeOnTheScreen();
});

test("a phone setting that the server does not list falls back to the business's", () => {
  getLocales.mockReturnValueOnce([{ languageCode: 'tlh', currencyCode: null }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'GMT+3' }]);

  const defaults = getDeviceDefaults(business, {
    languages: [{ value: 'es' }],
    timeZones: [{ value: 'Europe/Madrid' }],
    currencies: [{ value: 'EUR' }],
  });

  expect(defaults).toEqual({ language: 'en', timeZone: 'UTC', currency: 'USD' });
});

test('Continue saves the details and opens Channels', async () => {
  await completeOnboarding();

  expect(await findChannelsHeading()).toBeOnTheScreen();
  expect(business).toMatchObject({
    name: 'Panadería Sol',
    language: 'en',
    onboardingCompleted: true,
  });
});

test('Back from Channels leads to the Inbox, not to Onboarding', async () => {
  const { user } = await completeOnboarding();
  await findChannelsHeading();

  await pressButton(user, 'Back');

  expect(await findInboxTab()).toBeSelected();
});

test('Continue requires a name that is not blank', async () => {
  const { user } = await renderOnboarding();

  await fillField(user, 'Business name', '   ');
  await pressButton(user, 'Continue');

  expect(await screen.findByText('Enter your business name.')).toBeOnTheScreen();
});

test("Skip saves the phone's defaults and opens the Inbox", async () => {
  const { user } = await renderOnboarding();

  await pressButton(user, 'Skip');

  expect(await findInboxTab()).toBeSelected();
  expect(business).toMatchObject({
    name: '',
    timeZone: 'Europe/Madrid',
    onboardingCompleted: true,
  });
});

test('a failed save keeps the input', async () => {
  failNextRequest('patch', '/business');

  await completeOnboarding();

  expect(await screen.findByText(/Can’t reach Shopbell/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Panadería Sol');
});

test('Retry shows the form after a failed load', async () => {
  failNextRequest('get', '/locale-options');
  const { user } = await renderOnboarding();

  await pressButton(user, 'Retry');

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});

test('the owner can sign out after a failed load', async () => {
  failNextRequest('get', '/locale-options');
  const { user } = await renderOnboarding();

  await pressButton(user, 'Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
