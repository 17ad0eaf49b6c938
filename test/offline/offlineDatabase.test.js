import { createOfflineDatabase, MAX_CACHE_LENGTH } from '../../src/services/device/offlineDatabase';

// Real SQLite, behind the part of expo-sqlite's interface that the module uses.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { Database } = await require('sql.js/dist/sql-wasm.js')();
    const database = new Database();
    return {
      execAsync: async (sql) => database.exec(sql),
      runAsync: async (sql, ...parameters) => database.run(sql, parameters),
      async getFirstAsync(sql, ...parameters) {
        const [result] = database.exec(sql, parameters);
        return result ? { [result.columns[0]]: result.values[0][0] } : null;
      },
    };
  },
}));

let database;

beforeEach(() => {
  database = createOfflineDatabase();
});

test('the least recently written responses are evicted at the size limit', async () => {
  const response = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);

  for (const key of ['first', 'second', 'first', 'third']) {
    await database.writeResponse(key, response);
  }

  const responses = await Promise.all(
    ['first', 'second', 'third'].map((key) => database.readResponse(key)),
  );
  expect(responses.map(Boolean)).toEqual([true, false, true]);
});

test('responses are deleted by an id in their key or content', async () => {
  await database.writeResponse('chat/id-1', { text: 'Hello' });
  await database.writeResponse('list', [{ id: 'id-1' }]);
  await database.writeResponse('chat/id-2', { text: "It's 100%" });

  await database.deleteResponsesContaining('id-1');

  expect(await database.readResponse('chat/id-1')).toBeNull();
  expect(await database.readResponse('list')).toBeNull();
  expect(await database.readResponse('chat/id-2')).toEqual({ text: "It's 100%" });
});

test("an account's unsent messages replace those of the previous account", async () => {
  await database.writeUnsentMessages('user-1', { drafts: { chat: 'First' } });

  await database.writeUnsentMessages('user-2', { drafts: {} });

  expect(await database.readUnsentMessages('user-1')).toBeNull();
  expect(await database.readUnsentMessages('user-2')).toEqual({ drafts: {} });
});

test('clearing the responses keeps the unsent messages', async () => {
  await database.writeResponse('list', []);
  await database.writeUnsentMessages('user-1', { drafts: {} });

  await database.clearResponses();

  expect(await database.readResponse('list')).toBeNull();
  expect(await database.readUnsentMessages('user-1')).toEqual({ drafts: {} });
});

test('a failed operation does not block the next one', async () => {
  await expect(database.writeUnsentMessages(undefined, {})).rejects.toBeDefined();

  await database.writeResponse('list', []);

  expect(await database.readResponse('list')).toEqual([]);
});
