import { randomUUID } from 'node:crypto';

import {
  closeSheet,
  locateButton,
  locateField,
  locateInboxRow,
  locateText,
  openChat,
  pickChatFile,
  sendChatText,
  setOffline,
} from '../support/app';
import { test } from '../support/shop';
import { connectChannel } from '../support/simulator';
import { captureLoadingAndError, captureState, LONG_NAME, signInAsDemoOwner } from './capture';

async function openDemoChat(page, contactName) {
  const { api } = await signInAsDemoOwner(page);
  const { items } = await api.get('/conversations', { params: { limit: 200 } });
  await page.goto(`/chats/${items.find(({ contact }) => contact.displayName === contactName).id}`);
  await page.getByTestId('message-list').waitFor();
}

test('a voice note and a quote', async ({ page }) => {
  await openDemoChat(page, 'Lucía Moreno');
  await locateButton(page, 'Play voice note').click();
  await captureState(page, 'chat-voice-note');
  await captureLoadingAndError(page, 'chat', /\/messages$/);
});

test('a location and the sources of a reply', async ({ page }) => {
  await openDemoChat(page, 'Elif Yılmaz');
  await captureState(page, 'chat-location');
  await locateButton(page, 'Why this reply?').click();
  await captureState(page, 'chat-why-this-reply');
});

test('a flagged chat with a photo', async ({ page }) => {
  await openDemoChat(page, 'Hannah Lindqvist');
  await captureState(page, 'chat-needs-you');
  await locateButton(page, 'More options').click();
  await captureState(page, 'chat-menu');
  await closeSheet(page);
  await locateButton(page, 'Open photo').click();
  await captureState(page, 'chat-photo-viewer');
});

test('a video and a closed messaging window', async ({ page }) => {
  await openDemoChat(page, 'Priya Raman');
  await captureState(page, 'chat-window-closed');
  await locateButton(page, 'Play video').click();
  await captureState(page, 'chat-video-viewer');
});

test('right-to-left text', async ({ page }) => {
  await openDemoChat(page, 'أميرة خان');
  await captureState(page, 'chat-arabic');
});

test('takeover while offline', async ({ page }) => {
  await openDemoChat(page, 'Tom Becker');
  await locateButton(page, 'Resume bot').waitFor();
  await setOffline(page, true);
  await sendChatText(page, 'It will be at the counter.');
  await locateField(page, 'Message').fill('Bring the photo too, and tell me how many candles');
  await captureState(page, 'chat-takeover-offline');
});

test('an attachment that fails', async ({ page }) => {
  await openDemoChat(page, 'Maya Singh');
  await locateButton(page, 'Attach').click();
  await captureState(page, 'chat-attachment-menu');
  await closeSheet(page);
  const upload = new Promise((resolve) => page.route(/\/attachments$/, resolve));
  await pickChatFile(page, 'assets/icon.png');
  await captureState(page, 'chat-attachment-preview');
  await locateButton(page, 'Send file').click();
  await captureState(page, 'chat-attachment-uploading');
  await (await upload).abort();
  await captureState(page, 'chat-send-failed');
});

test('a revoked channel', async ({ page, messenger }) => {
  await messenger.sendCustomerMessage(LONG_NAME, 'See example.com/my-cake');
  await openChat(page, LONG_NAME);
  await locateButton(page, 'Why this reply?').waitFor();
  await locateField(page, 'Message').fill('That looks lovely.');
  await page.route(/\/v1\/messages$/, async (route) => {
    await messenger.revokeAccess();
    await route.continue();
  });
  await locateButton(page, 'Send').click();
  await locateButton(page, 'Open Channels').waitFor();
  await captureState(page, 'chat-channel-revoked');
});

test('a chat without messages', async ({ page }) => {
  await page.route(/\/messages$/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await signInAsDemoOwner(page);
  await locateInboxRow(page, 'Tom Becker').click();
  await locateText(page, 'No messages yet').waitFor();
  await captureState(page, 'chat-empty');
});

test('a chat that no longer exists', async ({ page }) => {
  await signInAsDemoOwner(page, `/chats/${randomUUID()}`);
  await locateButton(page, 'Back to Inbox').waitFor();
  await captureState(page, 'chat-missing');
});

test('a marketplace question', async ({ page, owner }) => {
  const marketplace = await connectChannel(owner, 'mercado_libre', { country: 'MX' });
  await marketplace.sendCustomerMessage('Camila Rojas', '¿Es apto para celíacos?');
  await locateButton(page, /Mercado Libre.*Needs you/).click();
  await captureState(page, 'chat-marketplace-question');
  await sendChatText(page, 'No, contiene harina de trigo.');
  await locateText(page, 'This question is answered').waitFor();
  await captureState(page, 'chat-marketplace-answered');
});
