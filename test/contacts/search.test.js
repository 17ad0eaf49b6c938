import { screen } from '@testing-library/react-native';

import { buildContact, contactStore } from '../handlers/contacts';
import { fillField, pressButton, renderScreen } from '../support';

describe('search', () => {
  test('opens the chat at the matching message', async () => {
    const contact = buildContact();
    contactStore.messageMatches.push({
      id: 'message-7',
      conversationId: contact.conversationId,
      contact,
      channel: contact.channel,
      author: 'customer',
      sentAt: contact.lastSeen,
      snippet: [
        { text: '¿Hacen ', isMatch: false },
        { text: 'envío', isMatch: true },
      ],
    });
    const { user, navigation } = await renderScreen('Search');

    await fillField(user, 'Search chats', 'envio');
    await pressButton(user, /¿Hacen envío/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Chat',
      params: { conversationId: contact.conversationId, messageId: 'message-7' },
    });
  });

  test('says when nothing matches', async () => {
    const { user } = await renderScreen('Search');

    await fillField(user, 'Search chats', 'zzz');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});
