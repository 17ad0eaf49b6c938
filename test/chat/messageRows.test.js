import { buildMessageRows } from '../../src/screens/chat/messageRows';
import { createDateFormatter } from '../../src/utils/dates';
import { buildMessage } from '../support/chatFactories';

const { isSameDay } = createDateFormatter({ timeZone: 'Europe/Madrid' });
const SENT_AT = '2027-01-08T09:00:00Z';

function buildRows(...messageOverrides) {
  const messages = messageOverrides.map((fields) => buildMessage({ sentAt: SENT_AT, ...fields }));
  return buildMessageRows(messages, isSameDay);
}

test('one author’s messages within five minutes form a group', () => {
  const rows = buildRows({}, { sentAt: '2027-01-08T09:05:00Z' });

  expect(rows.map((row) => row.endsGroup)).toEqual([false, true]);
});

test.each([
  ['a longer interval', {}, { sentAt: '2027-01-08T09:05:01Z' }],
  ['another author', {}, { author: 'bot' }],
  ['a failure', { status: 'failed' }, { status: 'failed' }],
  ['an edit', { editedAt: SENT_AT }, {}],
  ['a second bot reply', { author: 'bot', trace: {} }, { author: 'bot', trace: {} }],
])('%s ends a group', (_description, first, second) => {
  expect(buildRows(first, second)[0].endsGroup).toBe(true);
});

test('a day starts at midnight in the business’s time zone', () => {
  const rows = buildRows(
    {},
    { sentAt: '2027-01-08T22:59:00Z' },
    { sentAt: '2027-01-08T23:01:00Z' },
  );

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

test('the last part of a split reply has the first part’s trace', () => {
  const trace = { sources: [] };

  expect(buildRows({ author: 'bot', trace }, { author: 'bot' })[1].trace).toBe(trace);
});
