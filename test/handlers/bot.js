import { http, HttpResponse } from 'msw';

import { buildApiUrl, createPageResponse } from '../support/api';

const CHARACTERS = ['friendly', 'formal', 'brief', 'playful', 'seller'].map((key, index) => ({
  id: index + 1,
  key,
  sampleReply: `A ${key} sample reply.`,
}));

const DEFAULT_STATUS = {
  answeringChannelCount: 0,
  engine: 'model',
  isModelFailing: false,
  modelFailure: null,
  repliesToday: 0,
  handledShare: null,
  medianReplySeconds: null,
  lastReplyAt: null,
  pageCount: 0,
  entryCount: 0,
  fileCount: 0,
  unansweredCount: 0,
};

const DEFAULT_PREVIEW_REPLY = {
  previewId: 'preview-1',
  text: 'We deliver across town.',
  language: 'en',
  engine: 'built_in',
  fallbackReason: null,
  needsAttention: false,
  attentionReason: null,
  sendsCatalog: false,
  files: [],
  sources: [],
  toolCalls: [],
};

/** The stored status, unanswered questions and preview reply. They are reset before each test. */
export const botStatus = {};
export const unansweredQuestions = [];
export const previewReply = {};

export function buildUnansweredQuestion(overrides) {
  const text = 'Is there parking?';
  const askedAt = '2027-01-02T09:00:00Z';
  const example = {
    conversationId: 'conversation-1',
    messageId: 'message-1',
    contactName: 'Maya Singh',
    channelKind: 'whatsapp',
    text,
    askedAt,
  };
  return {
    id: 'group-1',
    text,
    wordings: [text],
    count: 3,
    language: 'en',
    lastAskedAt: askedAt,
    examples: [example],
    ...overrides,
  };
}

function closeQuestion({ params }) {
  unansweredQuestions.splice(
    unansweredQuestions.findIndex(({ id }) => id === params.groupId),
    1,
  );
  return HttpResponse.json({});
}

export function createHandlers() {
  Object.assign(botStatus, DEFAULT_STATUS);
  Object.assign(previewReply, DEFAULT_PREVIEW_REPLY);
  unansweredQuestions.length = 0;

  return [
    http.get(buildApiUrl('/bot/status'), () => HttpResponse.json(botStatus)),
    http.get(buildApiUrl('/bot/characters'), ({ request }) =>
      createPageResponse(request, CHARACTERS),
    ),
    http.post(buildApiUrl('/bot/previews'), () => HttpResponse.json(previewReply)),
    http.get(buildApiUrl('/bot/unanswered-questions'), ({ request }) =>
      createPageResponse(request, unansweredQuestions),
    ),
    http.post(buildApiUrl('/bot/unanswered-questions/:groupId/answer'), closeQuestion),
    http.delete(buildApiUrl('/bot/unanswered-questions/:groupId'), closeQuestion),
  ];
}
