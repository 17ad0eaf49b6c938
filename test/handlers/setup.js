import { http, HttpResponse } from 'msw';

import { buildApiUrl } from '../support/api';

const COMPLETE_SETUP = {
  subjects: [{ type: 'entry', title: 'Delivery' }],
  hasAnswered: true,
  hasChannel: true,
  hasPaymentInstructions: true,
  dismissed: false,
};

/** The stored set-up progress. It is reset to a complete one before each test. */
export const setup = {};

export function createHandlers() {
  Object.assign(setup, COMPLETE_SETUP);

  return [
    http.get(buildApiUrl('/setup'), () => HttpResponse.json(setup)),
    http.patch(buildApiUrl('/setup'), async ({ request }) =>
      HttpResponse.json(Object.assign(setup, await request.json())),
    ),
  ];
}
