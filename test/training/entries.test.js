import { screen, waitFor } from '@testing-library/react-native';

import { botStatus } from '../handlers/bot';
import { business } from '../handlers/business';
import { buildKnowledgeItem, knowledgeItems } from '../handlers/training';
import {
  failNextRequest,
  fillField,
  pressButton,
  pressDialogButton,
  renderScreen,
} from '../support';

function renderEntry(overrides) {
  knowledgeItems.push(buildKnowledgeItem(overrides));
  return renderScreen('KnowledgeItem', { params: { knowledgeItemId: 'item-1' } });
}

test('a new entry appears in Training with its channel scope', async () => {
  const { user } = await renderScreen('Training');

  await user.press(await screen.findByText('Add an entry'));
  await pressButton(user, 'Opening hours');
  await fillField(user, 'What your bot should know', 'Open daily.');
  await pressButton(user, 'Use it on, All channels');
  await user.press(screen.getByRole('radio', { name: 'Instagram only' }));
  await pressButton(user, 'Save');

  expect(await screen.findByText('Instagram only · Open daily.')).toBeOnTheScreen();
});

test('a blank entry is refused at each field', async () => {
  const { user } = await renderScreen('NewKnowledgeItem');

  await pressButton(user, 'Save');

  expect(await screen.findByText('Enter a topic or a question.')).toBeOnTheScreen();
  expect(screen.getByText('Write what your bot should know.')).toBeOnTheScreen();
});

test("an entry's channel scope can be cleared", async () => {
  const { user } = await renderEntry({ channelKind: 'tiktok' });

  await pressButton(user, 'Use it on, TikTok only');
  await user.press(screen.getByRole('radio', { name: 'All channels' }));
  await pressButton(user, 'Save');
  await screen.findByText('Saved');

  expect(knowledgeItems[0].channelKind).toBeNull();
});

test('Back asks before discarding an edit', async () => {
  const { user } = await renderEntry();

  await fillField(user, 'Topic or question', 'Shipping');
  await pressButton(user, 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an entry is deleted after a confirmation', async () => {
  const { user } = await renderEntry();

  await pressButton(user, 'Delete entry');
  await pressDialogButton(user, 'Delete');

  expect(await screen.findByText('Entry deleted')).toBeOnTheScreen();
  expect(knowledgeItems).toEqual([]);
});

test('a deleted entry shows a message', async () => {
  await renderScreen('KnowledgeItem', { params: { knowledgeItemId: 'unknown' } });

  expect(await screen.findByText('This entry is gone')).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  knowledgeItems.push(buildKnowledgeItem());
  const { user } = await renderScreen('KnowledgeEntries');
  await screen.findByText('Delivery');

  await fillField(user, 'Search entries', 'parking');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test.each([
  [{ entryCount: 750, pageCount: 200 }, /950 of 1,000/],
  [{ entryCount: 800, pageCount: 200 }, /replaces a website page/],
  [{ entryCount: 1000, pageCount: 0 }, /Delete one to add another/],
])('with %j the form shows %s', async (counts, expectedText) => {
  Object.assign(botStatus, counts);

  await renderScreen('NewKnowledgeItem');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the catalog switch is saved at once', async () => {
  const { user } = await renderScreen('Training');

  await user.press(await screen.findByRole('switch'));

  await waitFor(() => expect(business.catalogEnabled).toBe(true));
});

test('Retry loads Training after a failure', async () => {
  failNextRequest('get', '/assets');
  const { user } = await renderScreen('Training');

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Add a file')).toBeOnTheScreen();
});
