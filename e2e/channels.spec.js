import { expect } from '@playwright/test';

import { simulatorUrl } from './support/addresses';
import { locateButton, locateField, locateText } from './support/app';
import { allowAccess, generateAccountName, openAuthorization } from './support/connections';
import { test } from './support/shop';
import { locateBubble } from './support/website';

const QUESTION = 'Do you offer gift wrapping?';
const ANSWER = 'Gift wrapping is free with every order.';
const FIELD_LABELS = {
  sellerId: 'Seller ID',
  apiKey: 'API key',
  apiSecret: 'API secret',
  marketplaceName: 'Marketplace name',
  endpointUrl: 'Connector address',
  signingSecret: 'Signing secret',
};

async function callSimulator(page, path, data) {
  const options = { method: data ? 'POST' : 'GET', data, failOnStatusCode: true };
  return (await page.request.fetch(`${simulatorUrl}/api${path}`, options)).json();
}

async function findAccountId(page, accountName) {
  const { accounts } = await callSimulator(page, '/state');
  return accounts.find(({ name }) => name === accountName).id;
}

async function expectConnected(page) {
  await expect(locateText(page, 'Connected')).toBeVisible();
}

async function expectBotReply(page, accountName) {
  const accountId = await findAccountId(page, accountName);
  await callSimulator(page, `/accounts/${accountId}/messages`, {
    customerName: 'Maya',
    text: QUESTION,
  });

  async function findReplyText() {
    const { messages } = await callSimulator(page, '/state');
    return messages.find((row) => row.accountId === accountId && row.author === 'api')?.text ?? '';
  }

  // Trendyol's questions arrive only by polling.
  await expect.poll(findReplyText, { timeout: 25_000 }).toContain(ANSWER);
}

test.beforeEach(async ({ page, owner }) => {
  await owner.api.post('/knowledge-items', {
    title: QUESTION,
    body: ANSWER,
  });
  await locateButton(page, 'Connect a channel').click();
});

for (const providerName of ['Instagram', 'TikTok', 'eBay']) {
  test(`${providerName} connects through its authorization page and answers`, async ({ page }) => {
    const accountName = generateAccountName();

    await allowAccess(await openAuthorization(page, `Connect ${providerName}`), accountName);

    await expectConnected(page);
    await expectBotReply(page, accountName);
  });
}

for (const [provider, providerName] of [
  ['trendyol', 'Trendyol'],
  ['other_marketplace', 'Other marketplace'],
]) {
  test(`${providerName} connects with credentials and answers`, async ({ page }) => {
    const name = generateAccountName();
    const { connectionFields } = await callSimulator(page, '/accounts', { provider, name });

    await locateButton(page, `Connect ${providerName}`).click();
    for (const [fieldName, value] of Object.entries(connectionFields)) {
      await locateField(page, FIELD_LABELS[fieldName]).fill(value);
    }
    await locateButton(page, 'Check and connect').click();

    await expectConnected(page);
    await expectBotReply(page, name);
  });
}

test('WhatsApp connects through Embedded Signup and answers', async ({ page }) => {
  const accountName = generateAccountName();

  const popup = await openAuthorization(page, 'Connect WhatsApp');
  await locateButton(popup, 'Continue with Facebook').click();
  await allowAccess(popup.frameLocator('iframe'), accountName);

  await expectConnected(page);
  await expectBotReply(page, accountName);
});

test('Messenger connects the chosen one of two pages and answers', async ({ page }) => {
  const accountNames = [generateAccountName(), generateAccountName()];

  await allowAccess(await openAuthorization(page, 'Connect Messenger'), ...accountNames);
  await page.getByRole('radio', { name: accountNames[1] }).click();
  await locateButton(page, 'Connect').click();

  await expectConnected(page);
  await expectBotReply(page, accountNames[1]);
});

test("Telegram connects through the bot's confirmation link and answers", async ({ page }) => {
  const accountName = generateAccountName();

  await locateButton(page, 'Connect Telegram').click();
  await locateButton(page, 'Open Telegram').click();
  await allowAccess(page, accountName);

  await expectConnected(page);
  await expectBotReply(page, accountName);
});

test('Mercado Libre connects for the chosen country and answers', async ({ page }) => {
  const accountName = generateAccountName();

  await locateButton(page, 'Connect Mercado Libre').click();
  await locateButton(page, 'Country, Choose').click();
  await page.getByRole('radio', { name: 'Mexico' }).click();
  await allowAccess(await openAuthorization(page, 'Continue to Mercado Libre'), accountName);

  await expectConnected(page);
  await expectBotReply(page, accountName);
});

test("a bubble with the app's widget key answers a visitor", async ({ page }) => {
  await locateButton(page, 'Connect Chat bubble').click();
  await locateField(page, 'Your website').fill(simulatorUrl);
  await locateButton(page, 'Get my code').click();
  const [, widgetKey] = (await locateText(page, /<script/).innerText()).match(/key="(\w+)"/);

  await page.goto(`${simulatorUrl}/shop?widgetKey=${widgetKey}`);
  const bubble = locateBubble(page);
  await bubble.launcher.click();
  await bubble.sendText(QUESTION);

  await expect(bubble.texts.last()).toContainText(ANSWER);
});

test('Try again connects after a denial', async ({ page }) => {
  await locateButton(await openAuthorization(page, 'Connect Instagram'), 'Deny').click();
  await expect(locateText(page, 'Access wasn’t allowed')).toBeVisible();

  await allowAccess(await openAuthorization(page, 'Try again'), generateAccountName());

  await expectConnected(page);
});

test('a revoked channel shows its error live and reconnects', async ({ page }) => {
  const accountName = generateAccountName();
  await allowAccess(await openAuthorization(page, 'Connect eBay'), accountName);
  await expectConnected(page);

  await callSimulator(page, `/accounts/${await findAccountId(page, accountName)}/revoke`, {});
  await expect(locateText(page, 'Access was removed')).toBeVisible();
  await allowAccess(await openAuthorization(page, 'Reconnect eBay'), accountName);

  await expectConnected(page);
});
