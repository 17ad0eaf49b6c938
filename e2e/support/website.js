import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { test as base, expect } from '@playwright/test';

import { apiUrl } from './addresses';
import { registerOwner } from './owner';

// Rules of the kind that site themes have, which would break a bubble that is not isolated.
const CONFLICTING_STYLES = `
  html { font-size: 30px; color-scheme: light dark }
  body { min-height: 200vh; margin: 24px; transform: translateZ(0); text-transform: uppercase }
  * { font-family: Georgia, serif !important; letter-spacing: 2px !important; color: peru !important }
  body > *, div, button, textarea, dialog { border: 4px dotted !important; padding: 12px !important }
  :not(:defined) { display: none }`;

// The strictest policy that docs/channels/website.md allows.
const CONTENT_SECURITY_POLICY = `default-src ${apiUrl} ${apiUrl.replace('http', 'ws')}; style-src 'nonce-theme'`;

function buildHostPage(embedSnippet) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>Lemon Tree Bakery</title><style nonce="theme">${CONFLICTING_STYLES}</style>
    <h2>Lemon Tree Bakery</h2><p>Fresh every morning.</p>${embedSnippet}`;
}

export function locateBubble(page) {
  const bubble = {
    launcher: page.locator('.launcher'),
    panel: page.locator('.panel'),
    preview: page.locator('.unread-preview'),
    input: page.locator('textarea'),
    texts: page.getByRole('log').locator('.bubble p'),
    async submitText(text) {
      await bubble.input.fill(text);
      await bubble.input.press('Enter');
    },
    async sendText(text) {
      await bubble.submitText(text);
      await expect(page.locator('.from-visitor').last()).toHaveAttribute('data-status', 'sent');
    },
    attachFile: (file) => page.locator('input[type=file]').setInputFiles(file),
  };
  return bubble;
}

/** Adds `website`, a new owner's page with the bubble, and `bubble`, opened on that page. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  website: async ({}, runTest) => {
    const { api } = await registerOwner();
    const channel = await api.post('/channels', { kind: 'website', allowedDomain: 'localhost' });
    const server = createServer((request, response) => {
      response.setHeader('Content-Type', 'text/html').end(buildHostPage(channel.embedSnippet));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const getConversation = async () => (await api.get('/conversations')).items[0];

    await runTest({
      api,
      channel,
      getConversation,
      url: `http://localhost:${server.address().port}/`,
      pauseBot: () => api.patch(`/channels/${channel.id}`, { paused: true }),
      async sendOwnerTexts(texts) {
        const conversationId = (await getConversation()).id;
        for (const text of texts) {
          await api.post('/messages', { conversationId, clientId: randomUUID(), text });
        }
        await expect.poll(async () => (await getConversation()).lastMessage.status).toBe('sent');
      },
      async sendOwnerFile({ name, buffer }) {
        const form = new FormData();
        form.append('conversationId', (await getConversation()).id);
        form.append('clientId', randomUUID());
        form.append('file', new Blob([buffer]), name);
        await api.post('/messages/attachments', form);
      },
    });
    server.close().closeAllConnections();
  },

  bubble: async ({ page, website }, runTest) => {
    const bubble = locateBubble(page);
    await page.goto(website.url);
    await bubble.launcher.click();
    await expect(bubble.panel).toBeVisible();
    await runTest(bubble);
  },
});
