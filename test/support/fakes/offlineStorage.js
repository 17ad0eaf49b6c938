const copyValue = (value) => JSON.parse(JSON.stringify(value ?? null));

export function createFakeOfflineDatabase() {
  const responses = new Map();
  const unsentMessages = new Map();

  return {
    responses,
    unsentMessages,
    waitForPendingCalls: async () => {},
    readResponse: async (key) => copyValue(responses.get(key)),
    writeResponse: async (key, response) => responses.set(key, response),
    async deleteResponsesContaining(text) {
      for (const [key, response] of responses) {
        if ((key + JSON.stringify(response)).includes(text)) {
          responses.delete(key);
        }
      }
    },
    clearResponses: async () => responses.clear(),
    readUnsentMessages: async (accountId) => copyValue(unsentMessages.get(accountId)),
    async writeUnsentMessages(accountId, value) {
      unsentMessages.clear();
      unsentMessages.set(accountId, value);
    },
    clearUnsentMessages: async () => unsentMessages.clear(),
  };
}

export function createFakeAttachmentStorage() {
  const sourceUris = new Map();

  return {
    sourceUris,
    saveFile: jest.fn(async (clientId, { uri }) => sourceUris.set(clientId, uri)),
    getFormDataPart: async (clientId) => sourceUris.get(clientId),
    listClientIds: async () => [...sourceUris.keys()],
    deleteFile: async (clientId) => sourceUris.delete(clientId),
  };
}
