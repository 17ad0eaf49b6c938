import { buildPreview } from '../../src/screens/inbox/conversationPreview';
import { getContactName } from '../../src/utils/labels';
import { buildConversation, buildMediaMessage, buildMessage } from '../support/chatFactories';

test.each([
  ['You: See you!', buildMessage({ author: 'owner', text: 'See you!' })],
  ['Voice note · 1:12', buildMediaMessage('audio', { mediaFile: { durationSeconds: 71.6 } })],
  ['Photo', buildMessage({ type: 'image', text: null })],
  ['This one?', buildMediaMessage('image', { text: 'This one?' })],
  ['Price list.pdf', buildMediaMessage('file')],
  ['Location', buildMessage({ text: null, context: { kind: 'location' } })],
  ['This message was deleted', buildMessage({ text: null, deletedAt: '2027-01-08T09:00:00Z' })],
])('previews a message as "%s"', (expectedText, lastMessage) => {
  expect(buildPreview(buildConversation({ lastMessage }), { draft: '' }).text).toBe(expectedText);
});

test.each([
  ['Needs you', { attentionReason: 'unsure' }, {}],
  ['Not sent', { lastMessage: buildMessage({ author: 'owner', status: 'failed' }) }, {}],
  ['Not sent', {}, { outboxEntry: { status: 'refused', text: 'Yes' } }],
  ['Draft', {}, { draft: 'We open at' }],
])('labels a row "%s"', (expectedLabel, overrides, localState) => {
  const preview = buildPreview(buildConversation(overrides), { draft: '', ...localState });

  expect(preview.label).toBe(expectedLabel);
});

test.each([
  ['Is it nut-free?', 'Is it nut-free?'],
  [null, 'The bot wasn’t sure how to answer'],
])('a flagged row with attentionText %s reads "%s"', (attentionText, expectedText) => {
  const conversation = buildConversation({ attentionReason: 'unsure', attentionText });

  expect(buildPreview(conversation, { draft: '' }).text).toBe(expectedText);
});

test.each([
  ['@dan', { contact: { handle: 'dan' } }],
  ['+12025550114', { contact: { phone: '+12025550114' } }],
  ['Website visitor', { channel: { kind: 'website' } }],
  ['Customer', {}],
])('calls a contact with no name "%s"', (expectedName, overrides) => {
  expect(getContactName(buildConversation({ name: '', ...overrides }))).toBe(expectedName);
});
