import { http, HttpResponse } from 'msw';

import { buildApiUrl } from '../support/api';
import { buildChannelSummary } from '../support/chatFactories';

const FOLLOW_UP_OPTIONS = {
  defaultText: 'Is there anything else I can help with?',
  translatesCustomText: false,
  channels: [
    { channel: buildChannelSummary(), allowsFollowUps: true, windowMinutes: 1440 },
    {
      channel: buildChannelSummary({ kind: 'telegram' }),
      allowsFollowUps: true,
      windowMinutes: null,
    },
  ],
};

export function createHandlers() {
  return [http.get(buildApiUrl('/follow-up-options'), () => HttpResponse.json(FOLLOW_UP_OPTIONS))];
}
