import { expect } from '@playwright/test';

import { locateBubble, test } from './support/website';

const MESSAGES_URL = '**/widget/messages';
// More than one page of history.
const MANY_TEXTS = Array.from({ length: 35 }, (_, index) => `Update ${index + 1}`);

function waitForLoaderWarning(page) {
  return page.waitForEvent('console', (message) => message.text().includes('Shopbell'));
}

test.use({ viewport: { width: 1280, height: 800 }, reducedMotion: 'reduce' });

test('the bot answers a named visitor, whose chat is unread in the inbox', async ({
  page,
  website,
  bubble,
}) => {
  await website.api.post('/knowledge-items', { title: 'Delivery', body: 'Delivery costs $5.' });
  await page.getByLabel('Your name (optional)').fill('Maya');

  await bubble.submitText('How much is delivery?');

  await expect(page.getByText('Typing…')).toBeVisible();
  await expect(bubble.texts.last()).toContainText('$5');
  await expect(page.getByText('Typing…')).toBeHidden();
  expect(await website.getConversation()).toMatchObject({
    unread: true,
    contact: { displayName: 'Maya' },
  });
});

test('the keyboard opens the panel, which loads only then, and closes it', async ({
  page,
  website,
}) => {
  const bubble = locateBubble(page);
  await page.goto(website.url);
  await bubble.launcher.waitFor();
  await page.keyboard.press('Tab');

  await Promise.all([page.waitForRequest(/panel\.js/), page.keyboard.press('Enter')]);
  await expect(bubble.input).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(bubble.panel).toBeHidden();
  await expect(bubble.launcher).toBeFocused();
});

test('another domain shows no bubble', async ({ page, website }) => {
  const warning = waitForLoaderWarning(page);

  await page.goto(website.url.replace('localhost', '127.0.0.1'));

  await warning;
  await expect(locateBubble(page).launcher).toHaveCount(0);
});

test.describe('in a chat with the owner', () => {
  test.beforeEach(async ({ website, bubble }) => {
    await website.pauseBot();
    await bubble.sendText('Hello');
  });

  test('the unread count survives a reload until the visitor reads', async ({
    page,
    website,
    bubble,
  }) => {
    await bubble.launcher.click();
    await website.sendOwnerTexts(['Hi!', 'How can I help?']);
    await expect(bubble.launcher).toHaveText('2');

    await page.reload();
    await expect(bubble.launcher).toHaveText('2');
    await bubble.launcher.click();

    await expect(bubble.texts).toHaveText(['Hello', 'Hi!', 'How can I help?']);
    await expect(bubble.launcher).toHaveText('');
  });

  test.describe('with the panel closed', () => {
    test.beforeEach(async ({ website, bubble }) => {
      await bubble.launcher.click();
      await website.sendOwnerTexts(['Your cake is ready']);
    });

    test('the preview of a reply opens the panel', async ({ bubble }) => {
      await bubble.preview.getByText('Your cake is ready').click();

      await expect(bubble.panel).toBeVisible();
      await expect(bubble.preview).toBeHidden();
    });

    test('a dismissed preview stays hidden after a reload', async ({ page, bubble }) => {
      await bubble.preview.getByRole('button', { name: 'Close' }).click();
      await page.reload();

      await expect(bubble.launcher).toHaveText('1');
      await expect(bubble.preview).toBeHidden();
    });
  });

  test('each message missed without a socket appears once', async ({ page, website, bubble }) => {
    let isSocketBlocked = true;
    await page.routeWebSocket(/socket\.io/, (socket) =>
      isSocketBlocked ? socket.close() : socket.connectToServer(),
    );
    await page.reload();
    await bubble.launcher.click();
    await expect(bubble.texts).toHaveText(['Hello']);

    await website.sendOwnerTexts(MANY_TEXTS);
    isSocketBlocked = false;

    await expect(bubble.texts).toHaveText(['Hello', ...MANY_TEXTS], { timeout: 20_000 });
  });

  test('a tab that becomes visible fetches the messages that its socket missed', async ({
    page,
    website,
    bubble,
  }) => {
    await page.routeWebSocket(/socket\.io/, (socket) =>
      socket.connectToServer().onMessage((frame) => {
        if (!frame.includes('message.new')) socket.send(frame);
      }),
    );
    await page.reload();
    await bubble.launcher.click();
    await expect(bubble.texts).toHaveText(['Hello']);
    await website.sendOwnerTexts(['Still there?']);

    await page.locator('body').dispatchEvent('visibilitychange');

    await expect(bubble.texts).toHaveText(['Hello', 'Still there?']);
  });

  test('scrolling up loads older messages', async ({ page, website, bubble }) => {
    await website.sendOwnerTexts(MANY_TEXTS);
    await page.reload();
    await bubble.launcher.click();
    await expect(bubble.texts).toHaveCount(30);

    await bubble.texts.first().scrollIntoViewIfNeeded();

    await expect(bubble.texts).toHaveText(['Hello', ...MANY_TEXTS]);
    await expect(page.getByText('Update 6', { exact: true })).toBeInViewport();
  });

  test('a failed text and a draft survive a reload', async ({ page, website, bubble }) => {
    await page.route(MESSAGES_URL, (route) => route.abort());
    await bubble.submitText('Two tarts, please');
    await expect(page.getByText('Not sent')).toBeVisible();
    await bubble.input.fill('For Saturday');
    await page.unroute(MESSAGES_URL);

    await page.reload();
    await bubble.launcher.click();
    await page.getByRole('button', { name: 'Retry' }).click();

    await expect
      .poll(async () => (await website.getConversation()).lastMessage.text)
      .toBe('Two tarts, please');
    await expect(bubble.texts).toHaveText(['Hello', 'Two tarts, please']);
    await expect(bubble.input).toHaveValue('For Saturday');
  });

  test('an uploaded image is displayed', async ({ page, bubble }) => {
    const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 200 } });

    await bubble.attachFile({ name: 'receipt.png', mimeType: 'image/png', buffer });
    await expect(page.getByAltText('receipt.png')).toHaveJSProperty('naturalWidth', 300);
  });

  test('a file from the owner can be downloaded', async ({ page, website }) => {
    await website.sendOwnerFile({ name: 'prices.txt', buffer: Buffer.from('Tart $28') });
    const url = await page.getByRole('link', { name: /prices\.txt/ }).getAttribute('href');
    expect(await (await page.request.get(url)).text()).toBe('Tart $28');
  });

  test('markup in a message stays text', async ({ page, website, bubble }) => {
    const text = '<img src="x"> <b>See</b> https://example.com/menu.';

    await website.sendOwnerTexts([text]);

    await expect(bubble.texts.last()).toHaveText(text);
    await expect(page.getByRole('link')).toHaveAttribute('href', 'https://example.com/menu');
  });

  test('a disconnected channel shows a notice, and is hidden after a reload', async ({
    page,
    website,
    bubble,
  }) => {
    await bubble.launcher.click();
    await website.api.post(`/channels/${website.channel.id}/disconnect`);

    await bubble.launcher.click();
    await expect(page.getByText('This chat isn’t available right now.')).toBeVisible();

    await Promise.all([waitForLoaderWarning(page), page.reload()]);
    await expect(bubble.launcher).toHaveCount(0);
  });

  test('the visitor can give a name later', async ({ page, website }) => {
    await page.getByRole('button', { name: 'Set your name' }).click();
    await page.getByLabel('Your name (optional)').fill('Maya');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByLabel('Your name (optional)')).toBeHidden();
    expect((await website.getConversation()).contact.displayName).toBe('Maya');
  });
});

test.describe('on an Arabic phone', () => {
  const viewport = { width: 390, height: 844 };
  test.use({ viewport, locale: 'ar-EG', hasTouch: true, isMobile: true });

  test('the panel fills the screen, right to left, unaffected by the page', async ({ bubble }) => {
    await expect.poll(() => bubble.panel.boundingBox()).toEqual({ x: 0, y: 0, ...viewport });
    await expect(bubble.input).toHaveAccessibleName('رسالة');
    await expect(bubble.panel).toHaveCSS('direction', 'rtl');
    await expect(bubble.panel).toHaveCSS('letter-spacing', 'normal');
    await expect(bubble.panel).toHaveCSS('font-family', 'system-ui, sans-serif');
  });
});
