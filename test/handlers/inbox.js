import { http, HttpResponse } from 'msw';

import { buildApiUrl } from '../support/api';

export function createHandlers() {
  return [
    http.get(buildApiUrl('/conversations/summary'), () =>
      HttpResponse.json({ unreadCount: 0, needsAttentionCount: 0, botReplyCountToday: 0 }),
    ),
  ];
}
