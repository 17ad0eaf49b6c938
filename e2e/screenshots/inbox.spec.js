import { locateButton, locateInboxRow, locateText, signIn, swipeRow } from '../support/app';
import { registerOwner } from '../support/owner';
import { test } from '../support/shop';
import { connectChannel } from '../support/simulator';
import {
  captureLoadingAndError,
  captureOffline,
  captureState,
  LONG_NAME,
  signInAsDemoOwner,
} from './capture';

const LONG_PRESS = { delay: 800 };

test('Inbox', async ({ page }) => {
  await signInAsDemoOwner(page);
  const row = locateInboxRow(page, 'Daniel Okafor');
  await row.waitFor();
  await captureState(page, 'inbox');
  await captureOffline(page, 'inbox');

  await swipeRow(page, row, -200);
  await captureState(page, 'inbox-swipe');

  await locateButton(page, 'Channel').click();
  await captureState(page, 'inbox-channel-filter');
  await captureLoadingAndError(page, 'inbox', /\/conversations(\?|$)/);
});

test('long names and the row menu', async ({ page, messenger }) => {
  await messenger.sendCustomerMessage('عبد الرحمن بن محمد الهاشمي', 'هل لديكم توصيل إلى المنزل؟');
  await messenger.sendCustomerMessage(LONG_NAME, 'How much is the lemon tart?');
  const row = locateInboxRow(page, LONG_NAME);
  await locateText(page, /28\.00/).waitFor();
  await captureState(page, 'inbox-long-names');

  await row.click(LONG_PRESS);
  await locateButton(page, /^Take over/).click();
  await locateButton(page, 'Close').waitFor({ state: 'hidden' });
  await row.click(LONG_PRESS);
  await captureState(page, 'inbox-menu-with-snackbar');

  await locateButton(page, 'Block contact').click();
  await captureState(page, 'inbox-block-dialog');
  await locateButton(page, 'Block').click();
  await captureState(page, 'inbox-blocked');

  await locateButton(page, 'Channel').click();
  await page.getByRole('radio', { name: 'TikTok' }).click();
  await locateButton(page, 'Show all chats').waitFor();
  await captureState(page, 'inbox-no-results');
});

test('an account without chats', async ({ page }) => {
  const owner = await registerOwner();
  await owner.api.patch('/setup', { dismissed: true });
  await signIn(page, owner);
  await locateButton(page, 'Connect a channel').waitFor();
  await captureState(page, 'inbox-empty');

  await connectChannel(owner, 'messenger');
  await locateButton(page, 'Connect another channel').waitFor();
  await captureState(page, 'inbox-empty-connected');
});
