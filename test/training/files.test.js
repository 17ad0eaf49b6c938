import { act, screen } from '@testing-library/react-native';

import { mergeTags } from '../../src/screens/training/mergeTags';
import { assets, buildAsset } from '../handlers/training';
import {
  failNextRequest,
  fillField,
  pauseRequests,
  pressButton,
  pressDialogButton,
  renderScreen,
} from '../support';

const MAX_FILE_BYTES = 25 * 1024 * 1024;

async function pickDocument({ size = 1000 } = {}) {
  const { user, services } = await renderScreen('Training');
  const file = { uri: 'file:///menu.pdf', name: 'menu.pdf', type: 'application/pdf', size };
  services.mediaPicker.pickDocument.mockResolvedValueOnce({ status: 'picked', file });
  await user.press(await screen.findByText('Add a file'));
  await user.press(screen.getByText(/A PDF, Word/));
  return user;
}

function renderAsset(overrides) {
  assets.push(buildAsset(overrides));
  return renderScreen('Asset', { params: { assetId: 'asset-1' } });
}

async function saveAsset(user) {
  await pressButton(user, 'Save');
  await screen.findByText('Saved');
}

test('a file at the size limit is uploaded and listed', async () => {
  await pickDocument({ size: MAX_FILE_BYTES });

  expect(await screen.findByText('Reading… · 240 KB')).toBeOnTheScreen();
});

test('a file above the size limit is refused before the upload', async () => {
  await pickDocument({ size: MAX_FILE_BYTES + 1 });

  expect(await screen.findByText(/too large.*25 MB/)).toBeOnTheScreen();
  expect(screen.queryByText('menu.pdf')).not.toBeOnTheScreen();
  expect(assets).toEqual([]);
});

test('a progress bar shows during the upload', async () => {
  pauseRequests('post', '/assets');

  await pickDocument();

  expect(await screen.findByLabelText('Uploading menu.pdf')).toBeOnTheScreen();
});

test('Retry repeats a failed upload', async () => {
  failNextRequest('post', '/assets');
  const user = await pickDocument();

  await pressButton(user, 'Retry');

  expect(await screen.findByText('File added')).toBeOnTheScreen();
});

test('Save includes a keyword that was typed but not added', async () => {
  const { user } = await renderAsset({ tags: ['menu'] });

  await fillField(user, 'Keywords', 'prices');
  await saveAsset(user);

  expect(assets[0].tags).toEqual(['menu', 'prices']);
});

test('a pressed keyword is removed', async () => {
  const { user } = await renderAsset({ tags: ['menu', 'prices'] });

  await pressButton(user, 'Remove menu');
  await saveAsset(user);

  expect(assets[0].tags).toEqual(['prices']);
});

test('an added keyword survives an asset.updated event', async () => {
  const { user, services } = await renderAsset({ readStatus: 'pending', extractedText: '' });
  await fillField(user, 'Keywords', 'prices');
  await pressButton(user, 'Add keyword');

  Object.assign(assets[0], { readStatus: 'ready', extractedText: 'Lemon tart' });
  act(() => services.socket.emit('asset.updated', { ...assets[0] }));

  expect(await screen.findByText('Lemon tart')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove prices')).toBeOnTheScreen();
});

test('a keyword above the count limit is refused', async () => {
  const { user } = await renderAsset({
    tags: Array.from({ length: 20 }, (_, index) => `tag ${index}`),
  });

  await fillField(user, 'Keywords', 'prices');
  await user.press(screen.getByLabelText('Add keyword'));

  expect(await screen.findByText('Use up to 20 keywords.')).toBeOnTheScreen();
});

test('a file that the bot cannot read says why', async () => {
  await renderAsset({ readStatus: 'unsupported', extractedText: '' });

  expect(await screen.findByText(/found no text it could read/)).toBeOnTheScreen();
});

test('a file is deleted after a confirmation', async () => {
  const { user } = await renderAsset();

  await pressButton(user, 'Delete file');
  await pressDialogButton(user, 'Delete');

  expect(await screen.findByText('File deleted')).toBeOnTheScreen();
  expect(assets).toEqual([]);
});

test('mergeTags splits on commas and skips blanks and repeats', () => {
  expect(mergeTags(['Menu'], ' menu,, price list ،أسعار')).toEqual(['Menu', 'price list', 'أسعار']);
});
