import { http, HttpResponse } from 'msw';

import { buildApiUrl, createPageResponse } from '../support/api';

/** The stored rows, reset before each test. */
export const alertStore = { alerts: [], keywords: [], device: {} };

export function buildAlert(overrides) {
  return {
    id: 'alert-1',
    category: 'keywords',
    title: 'Lucía Moreno mentioned “refund”',
    body: 'I want a Refund',
    conversationId: 'conversation-1',
    target: { type: 'conversation', id: 'conversation-1', messageId: null },
    seen: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

function createSummaryResponse() {
  return HttpResponse.json({ unseenCount: alertStore.alerts.filter(({ seen }) => !seen).length });
}

async function markAlertsSeen({ request }) {
  const { ids, conversationId, until } = await request.json();
  for (const alert of alertStore.alerts) {
    alert.seen ||=
      (!ids || ids.includes(alert.id)) &&
      (!conversationId || alert.conversationId === conversationId) &&
      (!until || alert.createdAt <= until);
  }
  return createSummaryResponse();
}

async function createKeyword({ request }) {
  const { word } = await request.json();
  const id = word.toLowerCase();
  if (!alertStore.keywords.some((keyword) => keyword.id === id)) {
    alertStore.keywords.unshift({ id, word });
  }
  return HttpResponse.json(alertStore.keywords.find((keyword) => keyword.id === id));
}

export function createHandlers() {
  const device = { pushToken: null, language: 'en', mutedCategories: [] };
  Object.assign(alertStore, { alerts: [], keywords: [], device });

  return [
    http.get(buildApiUrl('/alerts'), ({ request }) =>
      createPageResponse(request, alertStore.alerts),
    ),
    http.get(buildApiUrl('/alerts/summary'), createSummaryResponse),
    http.post(buildApiUrl('/alerts/seen'), markAlertsSeen),
    http.get(buildApiUrl('/alert-keywords'), ({ request }) =>
      createPageResponse(request, alertStore.keywords),
    ),
    http.post(buildApiUrl('/alert-keywords'), createKeyword),
    http.delete(buildApiUrl('/alert-keywords/:id'), ({ params }) => {
      alertStore.keywords = alertStore.keywords.filter(({ id }) => id !== params.id);
      return new HttpResponse(null, { status: 204 });
    }),
    http.get(buildApiUrl('/device'), () => HttpResponse.json(device)),
    http.patch(buildApiUrl('/device'), async ({ request }) =>
      HttpResponse.json(Object.assign(device, await request.json())),
    ),
  ];
}
