import { screen, waitFor } from '@testing-library/react-native';

import { botStatus } from '../handlers/bot';
import { business } from '../handlers/business';
import { buildChannel, channels } from '../handlers/channels';
import { failNextRequest, pauseRequests, pressButton, renderScreen } from '../support';

const findSwitch = () => screen.findByRole('switch', { name: 'Answer customers' });

test.each([
  [{ answeringChannelCount: 5 }, 'Answering on 5 channels'],
  [{ repliesToday: 1200 }, '1,200'],
  [{ handledShare: 0.916 }, '92%'],
  [{ handledShare: 0 }, '0%'],
  [{ medianReplySeconds: 2.6 }, '3 s'],
  [{ medianReplySeconds: 130 }, '2 min'],
  [{ unansweredCount: 3 }, '3 questions it couldn’t answer'],
  [{ pageCount: 42, entryCount: 1 }, '42 pages · 1 entry'],
  [{ isModelFailing: true }, /The AI model isn’t answering/],
])('a status with %j shows %s', async (overrides, expectedText) => {
  Object.assign(botStatus, { lastReplyAt: new Date().toISOString() }, overrides);

  await renderScreen('Bot');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the built-in engine has a notice that explains its limits', async () => {
  botStatus.engine = 'built_in';
  const { user } = await renderScreen('Bot');

  await pressButton(user, 'Your bot uses built-in answers');

  expect(await screen.findByText(/voice notes and photos need an AI model/)).toBeOnTheScreen();
});

test('the Channels row names a channel that has an error', async () => {
  channels.push(buildChannel(), buildChannel({ provider: 'tiktok', status: 'error' }));

  await renderScreen('Bot');

  expect(await screen.findByText('TikTok needs reconnecting')).toBeOnTheScreen();
});

test('the switch pauses the bot', async () => {
  const { user } = await renderScreen('Bot');

  await user.press(await findSwitch());

  expect(screen.getByText('Your bot is paused')).toBeOnTheScreen();
  await waitFor(() => expect(business.botPaused).toBe(true));
});

test('a failed pause is rolled back', async () => {
  const { user } = await renderScreen('Bot');
  const botSwitch = await findSwitch();
  failNextRequest('patch', '/business');
  pauseRequests('get', '/business');

  await user.press(botSwitch);

  expect(await screen.findByText(/Can’t reach Shopbell/)).toBeOnTheScreen();
  expect(botSwitch).toBeChecked();
});

test('a business without a name is prompted to finish its details', async () => {
  business.name = '';
  const { user } = await renderScreen('Bot');

  await pressButton(user, 'Finish');

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});

test('Retry loads the status after a failure', async () => {
  failNextRequest('get', '/bot/status');
  const { user } = await renderScreen('Bot');

  await pressButton(user, 'Retry');

  expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
});
