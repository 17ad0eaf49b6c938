import { http, HttpResponse } from 'msw';

import { api } from '../../src/api/generated/endpoints';
import { chatSlice, draftChanged } from '../../src/redux/chatSlice';
import { selectToken, sessionStarted } from '../../src/redux/sessionSlice';
import { createStore } from '../../src/redux/store';
import {
  buildApiUrl,
  createErrorResponse,
  failNextRequest,
  recordRequests,
  server,
} from '../support/api';
import { createFakeServices } from '../support/fakes/services';
import { createToken } from '../support/token';

const FIRST_TOKEN = createToken({ subject: 'user-1' });
const SECOND_TOKEN = createToken({ subject: 'user-2' });
const { getAccount } = api.endpoints;

function createSignedInStore() {
  const store = createStore(createFakeServices());
  store.dispatch(sessionStarted({ token: FIRST_TOKEN }));
  return store;
}

function rejectNextRequest(code = 'unauthorized') {
  failNextRequest('get', '/account', createErrorResponse(401, code, 'Refused.'));
}

test('a request carries the bearer token', async () => {
  const requests = recordRequests('get', '/account');

  await createSignedInStore().dispatch(getAccount.initiate());

  expect(requests[0].authorization).toBe(`Bearer ${FIRST_TOKEN}`);
});

test("a refusal keeps the server's code, message and field errors", async () => {
  const details = [{ field: 'name', message: 'Too long.' }];
  failNextRequest('get', '/account', createErrorResponse(422, 'invalid', 'Check it.', details));

  const { error } = await createSignedInStore().dispatch(getAccount.initiate());

  expect(error).toMatchObject({ status: 422, code: 'invalid', message: 'Check it.', details });
});

test("a proxy's HTML error page becomes a generic message", async () => {
  failNextRequest('get', '/account', HttpResponse.html('<h1>Bad Gateway</h1>', { status: 502 }));

  const { error } = await createSignedInStore().dispatch(getAccount.initiate());

  expect(error).toMatchObject({ status: 502, message: 'Something went wrong. Please try again.' });
});

test("a captive portal's page with status 200 is an error, not data", async () => {
  failNextRequest('get', '/account', HttpResponse.html('<h1>Join our Wi-Fi</h1>'));

  const { error } = await createSignedInStore().dispatch(getAccount.initiate());

  expect(error).toMatchObject({ status: null, code: 'unreachable' });
});

test('a 401 resets the slices of the account', async () => {
  const store = createSignedInStore();
  store.dispatch(draftChanged({ conversationId: 'conversation-1', text: 'Private' }));
  rejectNextRequest();

  await store.dispatch(getAccount.initiate());

  expect(store.getState().chat).toEqual(chatSlice.getInitialState());
});

test('a 401 for a wrong password keeps the session', async () => {
  const store = createSignedInStore();
  rejectNextRequest('invalid_credentials');

  await store.dispatch(getAccount.initiate());

  expect(selectToken(store.getState())).toBe(FIRST_TOKEN);
});

test('a late 401 for an earlier token keeps the current session', async () => {
  const store = createSignedInStore();
  server.use(
    http.get(buildApiUrl('/account'), () => {
      store.dispatch(sessionStarted({ token: SECOND_TOKEN }));
      return createErrorResponse(401, 'unauthorized', 'Refused.');
    }),
  );

  await store.dispatch(getAccount.initiate());

  expect(selectToken(store.getState())).toBe(SECOND_TOKEN);
});
