import { createHistory } from './history';

const PAGE_SIZE = 2;

function createServer(messageCount) {
  const messages = [];
  const server = {
    addMessages(count) {
      for (let index = 0; index < count; index += 1) {
        messages.unshift({ id: `id-${messages.length + 1}`, sequence: messages.length + 1 });
      }
      return messages[0];
    },
    listMessages: jest.fn(async (cursor = Infinity) => {
      const remaining = messages.filter(({ sequence }) => sequence < cursor);
      const items = remaining.slice(0, PAGE_SIZE);
      return { items, nextCursor: remaining.length > PAGE_SIZE ? items.at(-1).sequence : null };
    }),
  };
  server.addMessages(messageCount);
  return server;
}

async function loadHistory(server) {
  const history = createHistory(server);
  await history.fetchNewMessages();
  return history;
}

const listSequences = (history) => history.listMessages().map(({ sequence }) => sequence);

test('loads the newest page first and older pages on request', async () => {
  const history = await loadHistory(createServer(3));
  expect(listSequences(history)).toEqual([2, 3]);

  await history.fetchOlderMessages();

  expect(listSequences(history)).toEqual([1, 2, 3]);
  expect(history.hasOlderMessages()).toBe(false);
});

test('fills the gap before a message that arrived on the socket', async () => {
  const server = createServer(1);
  const history = await loadHistory(server);
  history.addMessage(server.addMessages(5));

  await history.fetchNewMessages();

  expect(listSequences(history)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('fills a gap that a failed fetch left', async () => {
  const server = createServer(1);
  const history = await loadHistory(server);
  server.addMessages(4);
  server.listMessages
    .mockResolvedValueOnce(await server.listMessages())
    .mockRejectedValueOnce(new Error('network failure'));
  await expect(history.fetchNewMessages()).rejects.toThrow('network failure');

  await history.fetchNewMessages();

  expect(listSequences(history)).toEqual([1, 2, 3, 4, 5]);
});
