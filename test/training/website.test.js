import { act, screen } from '@testing-library/react-native';

import { buildKnowledgeItem, knowledgeItems, websiteCrawl } from '../handlers/training';
import { fillField, pressButton, pressDialogButton, renderScreen } from '../support';

function renderWithWebsite(overrides) {
  const crawledAt = '2027-01-02T09:00:00Z';
  Object.assign(
    websiteCrawl,
    { url: 'https://lemon.example/', status: 'ready', pageCount: 12, crawledAt },
    overrides,
  );
  return renderScreen('Training');
}

test('saving an address starts a crawl', async () => {
  const { user } = await renderScreen('Training');

  await pressButton(user, /Add your website/);
  await fillField(user, 'Website address', 'lemon.example');
  await pressButton(user, 'Read my website');

  expect(await screen.findByText('Getting ready to read…')).toBeOnTheScreen();
  expect(websiteCrawl.url).toBe('lemon.example');
});

test('a crawl.status event updates the progress', async () => {
  const { services } = await renderWithWebsite({ status: 'queued' });
  await screen.findByText('lemon.example');

  Object.assign(websiteCrawl, { status: 'crawling', readPageCount: 7 });
  act(() => services.socket.emit('crawl.status', { ...websiteCrawl }));

  expect(await screen.findByText('Reading… 7 pages so far')).toBeOnTheScreen();
});

test('a failed refresh shows its reason beside the kept pages', async () => {
  await renderWithWebsite({ status: 'failed', failureReason: 'blocked_by_robots' });

  expect(await screen.findByText(/tells bots not to read it/)).toBeOnTheScreen();
  expect(screen.getByText('12 pages')).toBeOnTheScreen();
});

test('Retry restarts a failed crawl', async () => {
  const { user } = await renderWithWebsite({ status: 'failed', failureReason: 'unreachable' });

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Getting ready to read…')).toBeOnTheScreen();
});

test('an address that was not found can be edited', async () => {
  const { user } = await renderWithWebsite({ status: 'failed', failureReason: 'not_found' });

  await pressButton(user, 'Edit');

  expect(await screen.findByLabelText('Website address')).toHaveDisplayValue(websiteCrawl.url);
});

test('a crawl that reached a limit says so', async () => {
  await renderWithWebsite({ limitReached: 'pages' });

  expect(await screen.findByText(/only its main pages/)).toBeOnTheScreen();
});

test('the page count opens the list of pages', async () => {
  knowledgeItems.push(buildKnowledgeItem({ source: 'website', url: 'https://lemon.example/faq' }));
  const { user } = await renderWithWebsite();

  await user.press(await screen.findByText('12 pages'));

  expect(await screen.findByText('lemon.example/faq')).toBeOnTheScreen();
});

test('the website is removed after a confirmation', async () => {
  const { user } = await renderWithWebsite();

  await pressButton(user, 'Website options');
  await pressButton(user, 'Remove website');
  await pressDialogButton(user, 'Remove');

  expect(await screen.findByText('Add your website')).toBeOnTheScreen();
});
