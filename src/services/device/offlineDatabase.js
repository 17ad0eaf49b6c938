import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'offline.db';
/** The limit on the total length of the stored responses' JSON, in characters. */
export const MAX_CACHE_LENGTH = 5_000_000;

const SCHEMA = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS responses (
    key TEXT PRIMARY KEY, json_length INTEGER NOT NULL, json TEXT NOT NULL
  );
  CREATE TABLE IF NOT EXISTS unsent_messages (account_id TEXT PRIMARY KEY, json TEXT NOT NULL);
`;

// REPLACE assigns a new rowid, so rowid order is the order of the latest writes.
const EVICT_OLDEST_RESPONSES = `
  DELETE FROM responses WHERE key IN (
    SELECT key
    FROM (SELECT key, SUM(json_length) OVER (ORDER BY rowid DESC) AS total_length FROM responses)
    WHERE total_length > ?
  )
`;

async function openDatabase() {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(SCHEMA);
  return database;
}

export function createOfflineDatabase() {
  let connection;
  let previousOperation = Promise.resolve();

  /** expo-sqlite runs concurrent calls in any order, so an older write could replace a newer one. */
  function serializeCalls(operation) {
    return (...operationArguments) => {
      async function runOperation() {
        connection ??= await openDatabase();
        return operation(connection, ...operationArguments);
      }
      previousOperation = previousOperation.then(runOperation, runOperation);
      return previousOperation;
    };
  }

  return {
    waitForPendingCalls: () => Promise.allSettled([previousOperation]),
    readResponse: serializeCalls(readResponse),
    writeResponse: serializeCalls(writeResponse),
    deleteResponsesContaining: serializeCalls(deleteResponsesContaining),
    clearResponses: serializeCalls((database) => database.runAsync('DELETE FROM responses')),
    readUnsentMessages: serializeCalls(readUnsentMessages),
    writeUnsentMessages: serializeCalls(writeUnsentMessages),
    clearUnsentMessages: serializeCalls((database) =>
      database.runAsync('DELETE FROM unsent_messages'),
    ),
  };
}

async function readResponse(database, key) {
  const row = await database.getFirstAsync('SELECT json FROM responses WHERE key = ?', key);
  return row && JSON.parse(row.json);
}

async function writeResponse(database, key, response) {
  const json = JSON.stringify(response);
  await database.runAsync('REPLACE INTO responses VALUES (?, ?, ?)', key, json.length, json);
  await database.runAsync(EVICT_OLDEST_RESPONSES, MAX_CACHE_LENGTH);
}

/** Deletes the responses that have `text` in their key or content. */
function deleteResponsesContaining(database, text) {
  return database.runAsync('DELETE FROM responses WHERE instr(key || json, ?) > 0', text);
}

async function readUnsentMessages(database, accountId) {
  const row = await database.getFirstAsync(
    'SELECT json FROM unsent_messages WHERE account_id = ?',
    accountId,
  );
  return row && JSON.parse(row.json);
}

/** Also deletes what an expired session of another account left. */
async function writeUnsentMessages(database, accountId, unsentMessages) {
  const json = JSON.stringify(unsentMessages);
  await database.runAsync('REPLACE INTO unsent_messages VALUES (?, ?)', accountId, json);
  await database.runAsync('DELETE FROM unsent_messages WHERE account_id != ?', accountId);
}
