import { randomUUID } from 'node:crypto';

import { create as createHttpClient } from 'axios';

import { simulatorUrl } from './addresses';

const RETURN_URL = 'shopbell://connections';
// The server replies at most 4 s after a customer's first unanswered message.
const REPLY_DEADLINE_MS = 5000;

const simulator = createHttpClient({ baseURL: `${simulatorUrl}/api` });
simulator.interceptors.response.use((response) => response.data);

/** Allows access on the provider's consent page, and returns the deep link's query parameters. */
async function grantConsent(authorizationUrl, accountName) {
  const body = new URLSearchParams({ decision: 'allow', account_names: accountName });
  let response = await fetch(authorizationUrl, { method: 'POST', body, redirect: 'manual' });
  while (response.headers.has('location')) {
    const location = new URL(response.headers.get('location'), response.url);
    if (location.href.startsWith(RETURN_URL)) {
      return Object.fromEntries(location.searchParams);
    }
    response = await fetch(location, { redirect: 'manual' });
  }
  throw new Error(`Expected a redirect from ${response.url}, got status ${response.status}`);
}

/**
 * Connects a new simulated account through the API, and returns the provider's side of it.
 *
 * @param {'messenger' | 'instagram' | 'tiktok' | 'mercado_libre'} provider
 * @param {object} [fields] The values of the provider's connection form.
 */
export async function connectChannel({ api }, provider, fields = {}) {
  const accountName = `Lemon Tree ${randomUUID().slice(0, 8)}`;
  const attempt = await api.post('/connections', { provider, fields, returnUrl: RETURN_URL });
  const { connectionId, code } = await grantConsent(attempt.authorizationUrl, accountName);
  const connection = await api.get(`/connections/${connectionId}`, { params: { code } });
  const [{ externalAccountId }] = connection.accounts;
  const channel = await api.post(`/connections/${connectionId}/complete`, {
    code,
    externalAccountId,
  });
  const { accounts } = await simulator.get('/state');
  const accountId = accounts.find(({ name }) => name === accountName).id;

  async function listSentRows(collectionName) {
    const rows = (await simulator.get('/state'))[collectionName];
    return rows.filter((row) => row.accountId === accountId && row.author === 'api');
  }

  return {
    channel,
    sendCustomerMessage: (customerName, text) =>
      simulator.post(`/accounts/${accountId}/messages`, { customerName, text }),
    sendCustomerFile: (customerName, file) =>
      simulator.postForm(`/accounts/${accountId}/messages`, { customerName, file }),
    sendComment: (customerName, text) =>
      simulator.post(`/accounts/${accountId}/comments`, { customerName, text }),
    revokeAccess: () => simulator.post(`/accounts/${accountId}/revoke`),
    /** The messages that Shopbell delivered, from the bot or the owner. */
    listReplies: () => listSentRows('messages'),
    listCommentReplies: () => listSentRows('comments'),
  };
}

export async function listReplyTexts(account) {
  return (await account.listReplies()).map((reply) => reply.text);
}

/** The absence of a reply can be asserted only after the time by which it would have been sent. */
export function waitPastReplyDeadline(page) {
  return page.waitForTimeout(REPLY_DEADLINE_MS);
}
