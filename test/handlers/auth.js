import { http, HttpResponse } from 'msw';

import { buildApiUrl, createErrorResponse } from '../support/api';
import { createToken } from '../support/token';

export const OWNER = { email: 'owner@lemontree.example', password: 'correct horse' };
export const RESET_CODE = '042917';

const createTokenResponse = (status = 200) =>
  HttpResponse.json({ token: createToken() }, { status });
// Flask labels even an empty response as HTML.
const createEmptyResponse = () =>
  new HttpResponse(null, { status: 204, headers: { 'Content-Type': 'text/html' } });

function createFieldErrorResponse(status, code, field, message) {
  return createErrorResponse(status, code, message, [{ field, message }]);
}

export function createHandlers() {
  return [
    http.post(buildApiUrl('/auth/login'), async ({ request }) => {
      const { email, password } = await request.json();
      return email === OWNER.email && password === OWNER.password
        ? createTokenResponse()
        : createErrorResponse(401, 'invalid_credentials', "That email or password isn't right.");
    }),
    http.post(buildApiUrl('/auth/register'), async ({ request }) => {
      const { email } = await request.json();
      return email === OWNER.email
        ? createFieldErrorResponse(409, 'email_taken', 'email', 'This email has an account.')
        : createTokenResponse(201);
    }),
    http.post(buildApiUrl('/auth/google'), () => createTokenResponse()),
    http.post(buildApiUrl('/auth/logout'), createEmptyResponse),
    http.post(buildApiUrl('/auth/password-reset-codes'), createEmptyResponse),
    http.post(buildApiUrl('/auth/password-resets'), async ({ request }) => {
      const { code } = await request.json();
      return code === RESET_CODE
        ? createTokenResponse()
        : createFieldErrorResponse(422, 'validation_error', 'code', 'That code is wrong.');
    }),
  ];
}
