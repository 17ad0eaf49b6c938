import { http, HttpResponse } from 'msw';

import { buildApiUrl } from '../support/api';

const LOCALE_OPTIONS = {
  languages: [
    { value: 'en', label: 'English', description: '' },
    { value: 'es', label: 'Spanish', description: '' },
  ],
  timeZones: [
    { value: 'Europe/Madrid', label: 'Madrid', description: 'Europe · GMT+01:00' },
    { value: 'UTC', label: 'UTC', description: 'UTC · GMT+00:00' },
  ],
  currencies: [
    { value: 'EUR', label: 'Euro', description: 'EUR' },
    { value: 'USD', label: 'US Dollar', description: 'USD' },
  ],
};

const DEFAULT_BUSINESS = {
  id: 'business-1',
  ownerUid: 'user-1',
  name: 'Lemon Tree Bakery',
  language: 'en',
  timeZone: 'UTC',
  currency: 'USD',
  onboardingCompleted: true,
  botPaused: false,
  characterId: 1,
  instructions: '',
  discloseBot: true,
  catalogEnabled: false,
  takeoverMinutes: 60,
  skipSavedContacts: false,
  followUpMinutes: null,
  followUpText: '',
  reminderLeadMinutes: 1440,
  paymentInstructions: '',
  deliveryEnabled: false,
  deliveryFee: '0.00',
  sheetId: null,
  calendarId: null,
  createdAt: '2027-01-01T09:00:00Z',
};

/** The stored business. It is reset before each test, which may change it or assert on it. */
export const business = {};

export function createHandlers() {
  Object.assign(business, DEFAULT_BUSINESS);

  return [
    http.get(buildApiUrl('/business'), () => HttpResponse.json(business)),
    http.patch(buildApiUrl('/business'), async ({ request }) =>
      HttpResponse.json(Object.assign(business, await request.json())),
    ),
    http.get(buildApiUrl('/locale-options'), () => HttpResponse.json(LOCALE_OPTIONS)),
  ];
}
