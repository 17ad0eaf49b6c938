import { createStorage } from '../common/storage';
import { createOutbox } from './outbox';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const createPendingRequest = () => new Promise(() => {});

function openOutbox(sendText) {
  const storage = createStorage('widget-key');
  return createOutbox({ api: { sendText }, storage, onSent: jest.fn(), onChange: jest.fn() });
}

afterEach(() => localStorage.clear());

test('sends a text only after the previous one is confirmed', async () => {
  const sendText = jest.fn(createPendingRequest);
  const outbox = openOutbox(sendText);

  outbox.addText('first');
  outbox.addText('second');
  await flushPromises();

  expect(sendText.mock.calls).toEqual([[expect.any(String), 'first']]);
});

test('retries with the same clientId', async () => {
  const sendText = jest.fn().mockRejectedValueOnce({ status: 0 });
  const outbox = openOutbox(sendText);
  outbox.addText('Hello');
  await flushPromises();

  outbox.retryEntry(outbox.listEntries()[0]);
  await flushPromises();

  expect(sendText.mock.calls[1]).toEqual(sendText.mock.calls[0]);
});

test('restores the unconfirmed text of another tab as failed', () => {
  const [firstTab, secondTab] = [
    openOutbox(createPendingRequest),
    openOutbox(createPendingRequest),
  ];
  firstTab.addText('unconfirmed');
  secondTab.addText('confirmed');

  secondTab.removeEntry(secondTab.listEntries()[0].clientId);

  expect(openOutbox().listEntries()).toMatchObject([{ text: 'unconfirmed', status: 'failed' }]);
});
