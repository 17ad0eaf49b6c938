import { screen, waitFor } from '@testing-library/react-native';

import { buildContact, contactStore } from '../handlers/contacts';
import { fillField, pressButton, renderScreen } from '../support';

describe('the blacklist', () => {
  test('lists an added number', async () => {
    const { user } = await renderScreen('Blacklist');
    await pressButton(user, 'Add someone');

    await fillField(user, 'Phone number', '+12025550188');
    await pressButton(user, 'Add');

    expect(await screen.findByText('+12025550188')).toBeOnTheScreen();
  });

  test('stores a username with its channel', async () => {
    const { user } = await renderScreen('NewBlacklistEntry');
    await pressButton(user, 'Channel, WhatsApp');
    await user.press(screen.getByRole('radio', { name: 'Instagram' }));

    await fillField(user, 'Username', '@greg');
    await pressButton(user, 'Add');

    await screen.findByText('Added to your blacklist');
    expect(contactStore.blacklistEntries).toMatchObject([
      { channelKind: 'instagram', identifier: '@greg' },
    ]);
  });

  test('blocks a removed contact again on Undo', async () => {
    const contact = buildContact();
    contactStore.contacts.push(contact);
    contactStore.blacklistEntries.push({
      id: contact.id,
      contactId: contact.id,
      channelKind: 'whatsapp',
      displayName: contact.displayName,
      identifier: null,
    });
    const { user } = await renderScreen('Blacklist');
    await pressButton(user, 'Remove Lucía Moreno');
    await screen.findByText('Your blacklist is empty');

    await pressButton(user, 'Undo');

    await waitFor(() => expect(contact.blocked).toBe(true));
  });
});
