import { screen, waitFor } from '@testing-library/react-native';

import { business } from '../handlers/business';
import {
  fillField,
  pickOption,
  pressButton,
  pressDialogButton,
  recordRequests,
  renderScreen,
} from '../support';

describe('follow-ups', () => {
  test('the delay and the text are saved', async () => {
    const { user } = await renderScreen('BotSettings');
    await pressButton(user, /^Follow up after/);
    await pickOption(user, 'Follow up after', '2 hours');
    await fillField(user, 'Follow-up message', 'Still there, {name}?');

    await pressButton(user, 'Save');

    await waitFor(() =>
      expect(business).toMatchObject({
        followUpMinutes: 120,
        followUpText: 'Still there, {name}?',
      }),
    );
  });

  test('a delay that reaches a messaging window names only that channel', async () => {
    business.followUpMinutes = 1440;

    await renderScreen('BotSettings');

    expect(
      await screen.findByText(/^Follow-ups after 1 day can’t be sent on WhatsApp\./),
    ).toBeOnTheScreen();
  });
});

describe('saved contacts', () => {
  async function acceptUpload(addressBook) {
    business.skipSavedContacts = true;
    const { user } = await renderScreen('BotSettings', { services: { addressBook } });
    await pressButton(user, /^Use this phone’s contacts/);
    await pressDialogButton(user, 'Continue');
  }

  test('turning replies off does not read the address book', async () => {
    const { user, services } = await renderScreen('BotSettings');

    await user.press(await screen.findByRole('switch', { name: 'Reply to saved contacts' }));
    await pressButton(user, 'Save');

    await waitFor(() => expect(business.skipSavedContacts).toBe(true));
    expect(services.addressBook.requestPermission).not.toHaveBeenCalled();
  });

  test('the numbers are uploaded after consent', async () => {
    const requests = recordRequests('put', '/address-book');
    const phoneNumbers = ['+1 202 555 0114', '(202) 555-0188'];

    await acceptUpload({
      requestPermission: async () => true,
      listPhoneNumbers: async () => phoneNumbers,
    });

    expect(await screen.findByText('2 numbers · updated just now')).toBeOnTheScreen();
    expect(requests.map(({ body }) => body)).toEqual([{ phoneNumbers }]);
  });

  test('a denied permission offers Settings', async () => {
    await acceptUpload({ requestPermission: async () => false });

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});
