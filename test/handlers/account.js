import { http, HttpResponse } from 'msw';

import { buildApiUrl, createErrorResponse } from '../support/api';
import { OWNER } from './auth';

export const GOOGLE_AUTHORIZATION_URL = 'https://accounts.google.test/authorize';

/** The stored account and Google status. Both are reset before each test. */
export const account = {};
export const googleStatus = {};

export function buildGoogleConnection(overrides) {
  return {
    status: 'connected',
    errorReason: null,
    accountEmail: 'bakery@gmail.example',
    resourceUrl: null,
    ...overrides,
  };
}

const NO_CONNECTION = buildGoogleConnection({ status: 'disconnected', accountEmail: null });
const createEmptyResponse = () => new HttpResponse(null, { status: 204 });

function createCredentialResponse(body, field, expectedValue) {
  const message = "That isn't right.";
  return body[field] === expectedValue
    ? createEmptyResponse()
    : createErrorResponse(422, 'validation_error', message, [{ field, message }]);
}

export function createHandlers() {
  Object.assign(account, {
    id: 'user-1',
    email: OWNER.email,
    hasPassword: true,
    plan: { name: 'Starter', status: 'active', endsOn: null },
    usage: {
      periodStart: '2027-01-01',
      chatCount: 126,
      botReplyCount: 342,
      contactCount: 88,
      channels: { count: 3, limit: 20 },
      knowledgeItems: { count: 42, limit: 1000 },
      files: { count: 2, limit: 100 },
    },
  });
  Object.assign(googleStatus, {
    isConfigured: true,
    spreadsheet: NO_CONNECTION,
    calendar: NO_CONNECTION,
  });
  let requestedFeatures = ['spreadsheet'];

  return [
    http.get(buildApiUrl('/account'), () => HttpResponse.json(account)),
    http.put(buildApiUrl('/account/password'), async ({ request }) =>
      createCredentialResponse(await request.json(), 'currentPassword', OWNER.password),
    ),
    http.delete(buildApiUrl('/account'), async ({ request }) =>
      account.hasPassword
        ? createCredentialResponse(await request.json(), 'password', OWNER.password)
        : createCredentialResponse(await request.json(), 'idToken', 'google-id-token'),
    ),
    http.get(buildApiUrl('/google'), () => HttpResponse.json(googleStatus)),
    http.post(buildApiUrl('/google/connections'), async ({ request }) => {
      requestedFeatures = (await request.json()).features;
      const attempt = { id: 'attempt-1', authorizationUrl: GOOGLE_AUTHORIZATION_URL };
      return HttpResponse.json(attempt, { status: 201 });
    }),
    http.post(buildApiUrl('/google/connections/:connectionId/complete'), () => {
      for (const feature of requestedFeatures) {
        googleStatus[feature] = buildGoogleConnection();
      }
      return HttpResponse.json(googleStatus);
    }),
    http.delete(buildApiUrl('/google/:feature'), ({ params }) => {
      googleStatus[params.feature] = NO_CONNECTION;
      return createEmptyResponse();
    }),
  ];
}
