import { http, HttpResponse } from 'msw';

import { buildApiUrl, createErrorResponse } from '../support/api';

export const AUTHORIZATION_URL = 'https://provider.test/authorize';
export const CONFIRMATION_CODE = 'code-1';

/** The stored channels, providers and connection attempt. They are reset before each test. */
export const channels = [];
export const providers = [];
export const connection = {};

function buildField(name, overrides) {
  return { name, isSecret: false, options: [], pattern: '\\S+', ...overrides };
}

function buildProvider(provider, overrides) {
  return {
    provider,
    kind: provider,
    isConfigured: true,
    connectionFields: [],
    authorizesInProviderApp: false,
    ...overrides,
  };
}

function buildMarketplace(provider, connectionFields) {
  return buildProvider(provider, { kind: 'marketplace', connectionFields });
}

function buildProviders() {
  return [
    ...['whatsapp', 'instagram', 'messenger', 'tiktok'].map((provider) => buildProvider(provider)),
    buildProvider('telegram', { authorizesInProviderApp: true }),
    buildMarketplace('mercado_libre', [buildField('country', { options: ['AR', 'MX'] })]),
    buildMarketplace('ebay', []),
    buildMarketplace('trendyol', [
      buildField('sellerId', { pattern: '[1-9][0-9]*' }),
      buildField('apiKey', { isSecret: true }),
      buildField('apiSecret', { isSecret: true }),
    ]),
    buildMarketplace('other_marketplace', [
      buildField('marketplaceName'),
      buildField('endpointUrl'),
      buildField('signingSecret', { isSecret: true }),
    ]),
  ];
}

export function findProvider(providerId) {
  return providers.find(({ provider }) => provider === providerId);
}

export function buildChannel({ provider = 'whatsapp', ...overrides } = {}) {
  return {
    id: `channel-${provider}`,
    provider,
    kind: findProvider(provider)?.kind ?? provider,
    displayName: 'Lemon Tree',
    externalAccountId: 'account-1',
    status: 'connected',
    paused: false,
    lastError: null,
    connectedAt: '2027-01-02T09:00:00Z',
    allowedDomain: null,
    widgetKey: null,
    embedSnippet: null,
    webhookUrl: null,
    ...overrides,
  };
}

export function buildWebsiteChannel(allowedDomain, overrides) {
  return buildChannel({
    provider: 'website',
    displayName: allowedDomain,
    allowedDomain,
    widgetKey: 'key-1',
    embedSnippet: '<script data-widget-key="key-1"></script>',
    ...overrides,
  });
}

export function buildAccount(displayName, overrides) {
  return { externalAccountId: `id-${displayName}`, displayName, isAvailable: true, ...overrides };
}

function storeChannel(changes) {
  const channel = channels.find(({ id }) => id === changes.id);
  if (!channel) {
    channels.push(changes);
  }
  return Object.assign(channel ?? {}, changes);
}

async function startConnection({ request }) {
  const { provider } = await request.json();
  connection.provider = provider;
  if (findProvider(provider).connectionFields.some((field) => field.isSecret)) {
    const channel = storeChannel(buildChannel({ provider }));
    return HttpResponse.json({ ...connection, status: 'completed', channel });
  }
  return HttpResponse.json({
    ...connection,
    status: 'authorizing',
    accounts: [],
    authorizationUrl: AUTHORIZATION_URL,
  });
}

function getConnection({ request, params }) {
  if (params.connectionId !== connection.id) {
    return createErrorResponse(404, 'not_found', 'Not found.');
  }
  const isCodeValid = new URL(request.url).searchParams.get('code') === CONFIRMATION_CODE;
  return HttpResponse.json({ ...connection, accounts: isCodeValid ? connection.accounts : [] });
}

async function completeConnection({ request }) {
  const { externalAccountId } = await request.json();
  const { provider, accounts } = connection;
  const { displayName } = accounts.find(
    (account) => account.externalAccountId === externalAccountId,
  );
  const status = provider === 'telegram' ? 'connecting' : 'connected';
  return HttpResponse.json(
    storeChannel(buildChannel({ provider, externalAccountId, displayName, status })),
  );
}

export function createHandlers() {
  channels.length = 0;
  providers.splice(0, providers.length, ...buildProviders());
  Object.assign(connection, {
    id: 'connection-1',
    provider: 'instagram',
    status: 'authorized',
    accounts: [buildAccount('Lemon Tree')],
    authorizationUrl: null,
    channel: null,
    failureReason: null,
    expiresAt: '2027-01-08T10:00:00Z',
  });

  return [
    http.get(buildApiUrl('/providers'), () =>
      HttpResponse.json({ items: providers, nextCursor: null }),
    ),
    http.get(buildApiUrl('/channels'), () =>
      HttpResponse.json({ items: channels, nextCursor: null }),
    ),
    http.post(buildApiUrl('/channels'), async ({ request }) => {
      const { allowedDomain } = await request.json();
      return HttpResponse.json(storeChannel(buildWebsiteChannel(allowedDomain)));
    }),
    http.patch(buildApiUrl('/channels/:id'), async ({ request, params }) =>
      HttpResponse.json(storeChannel({ id: params.id, ...(await request.json()) })),
    ),
    http.post(buildApiUrl('/channels/:id/disconnect'), ({ params }) =>
      HttpResponse.json(storeChannel({ id: params.id, status: 'disconnected' })),
    ),
    http.post(buildApiUrl('/connections'), startConnection),
    http.get(buildApiUrl('/connections/:connectionId'), getConnection),
    http.delete(buildApiUrl('/connections/:connectionId'), () => {
      Object.assign(connection, { status: 'failed', failureReason: 'cancelled' });
      return new HttpResponse(null, { status: 204 });
    }),
    http.post(buildApiUrl('/connections/:connectionId/complete'), completeConnection),
  ];
}
