import { screen, waitFor } from '@testing-library/react-native';

import { listSuggestedQuestions } from '../../src/screens/setup/questions';
import { previewReply } from '../handlers/bot';
import { setup } from '../handlers/setup';
import { failNextRequest, pressButton, recordRequests, renderScreen } from '../support';
import { emitEvent } from '../support/chat';

const CARD_NAME = /^Set up your bot/;

describe('the card', () => {
  beforeEach(() => {
    setup.hasChannel = false;
  });

  async function dismissChecklist() {
    const { user } = await renderScreen('Inbox');
    await pressButton(user, CARD_NAME);
    await pressButton(user, 'Hide this checklist');
    return { user };
  }

  test('names the next step beside the empty Inbox', async () => {
    await renderScreen('Inbox');

    expect(await screen.findByLabelText(CARD_NAME)).toHaveAccessibleName(
      /3 of 4 done, Next: connect a channel$/,
    );
    expect(await screen.findByText('No chats yet. Connect a channel.')).toBeOnTheScreen();
  });

  test('disappears when the server reports the last step', async () => {
    const { services } = await renderScreen('Inbox');
    await screen.findByLabelText(CARD_NAME);
    setup.hasChannel = true;

    await emitEvent(services, 'channel.status', {});

    await waitFor(() => expect(screen.queryByLabelText(CARD_NAME)).not.toBeOnTheScreen());
  });

  test('remains only on the More tab after a dismissal', async () => {
    const { user } = await dismissChecklist();
    await waitFor(() => expect(setup.dismissed).toBe(true));
    expect(screen.queryByLabelText(CARD_NAME)).toBeNull();

    await user.press(screen.getByRole('tab', { name: 'More' }));

    expect(await screen.findByLabelText(CARD_NAME)).toBeOnTheScreen();
  });

  test('returns if the dismissal fails', async () => {
    failNextRequest('patch', '/setup');

    await dismissChecklist();

    await screen.findByText(/Can’t reach Shopbell/);
    expect(await screen.findByLabelText(CARD_NAME)).toBeOnTheScreen();
  });
});

describe('the checklist', () => {
  test('opens in place of the preview while the bot is untrained', async () => {
    Object.assign(setup, { subjects: [], hasAnswered: false });
    const { user, navigation } = await renderScreen('Inbox');
    await screen.findByLabelText(CARD_NAME);

    await pressButton(user, 'Try your bot first');

    expect(navigation.getCurrentRoute().name).toBe('Setup');
  });

  test('saves opening hours without typing', async () => {
    Object.assign(setup, { subjects: [], hasAnswered: false });
    const requests = recordRequests('post', '/knowledge-items');
    const { user } = await renderScreen('Setup');
    await pressButton(user, /^Opening hours/);

    await pressButton(user, 'Every day, 10 am to 8 pm');
    await pressButton(user, 'Save');

    await screen.findByText('Your bot knows your hours');
    expect(requests[0].body).toEqual({
      title: 'Opening hours',
      body: 'We’re open every day, 10 am to 8 pm.',
    });
  });

  test('keeps the reply on screen after it completes the step', async () => {
    Object.assign(setup, { hasAnswered: false, hasChannel: false });
    const { user } = await renderScreen('Setup');
    await screen.findByText('2 of 4 done');
    setup.hasAnswered = true;

    await pressButton(user, /Delivery/);

    await screen.findByText('3 of 4 done');
    expect(screen.getByText(previewReply.text)).toBeOnTheScreen();
  });
});

test.each([
  ['entry', 'Address', 'Where are you?'],
  ['entry', 'Do you deliver?', 'Do you deliver?'],
  ['product', 'Lemon tart', 'How much is Lemon tart?'],
  ['hours', '', 'When are you open?'],
  ['page', 'Delivery | Lemon Tree Bakery', 'What about “Delivery”?'],
])('the %s "%s" suggests "%s"', (type, title, expectedQuestion) => {
  expect(listSuggestedQuestions([{ type, title }])).toEqual([expectedQuestion]);
});
