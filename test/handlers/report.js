import { http, HttpResponse } from 'msw';

import { buildApiUrl, createPageResponse } from '../support/api';

/** The stored report and the chats of every topic. Both are reset before each test. */
export const report = {};
export const topicChats = [];

export function createHandlers() {
  topicChats.length = 0;
  Object.assign(report, {
    chats: { count: 118, previousCount: 100 },
    botReplies: { count: 342, previousCount: 342 },
    orders: { count: 14, previousCount: 11 },
    bookings: { count: 9, previousCount: 10 },
    revenue: [
      { currency: 'USD', amount: '412.00', previousAmount: '412.00' },
      { currency: 'EUR', amount: '30.00', previousAmount: '30.00' },
    ],
    handledShare: 0.82,
    daily: [
      { date: '2027-01-07', chatCount: 95 },
      { date: '2027-01-08', chatCount: 23 },
    ],
    channels: [{ provider: 'whatsapp', kind: 'whatsapp', chatCount: 118 }],
    topQuestions: [{ id: 'question-1', text: 'Do you deliver?', count: 31 }],
    topComplaints: [{ id: 'complaint-1', text: 'My order is late', count: 2 }],
    generatedAt: new Date().toISOString(),
    topicsSince: null,
  });

  return [
    http.get(buildApiUrl('/reports'), ({ request }) => {
      const periodDays = Number(new URL(request.url).searchParams.get('days'));
      return HttpResponse.json({ ...report, periodDays });
    }),
    http.get(buildApiUrl('/reports/topics/:topicId/chats'), ({ request }) =>
      createPageResponse(request, topicChats),
    ),
  ];
}
