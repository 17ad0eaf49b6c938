/** Creates a version 4 UUID. crypto.randomUUID does not exist on a page served over HTTP. */
function createClientId() {
  const getRandomDigit = () => (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, getRandomDigit);
}

/**
 * The visitor's messages that the server has not confirmed, sent one at a time and in order.
 * A retry keeps its `clientId`, so the server stores a message once. Texts survive a reload.
 */
export function createOutbox({ api, storage, onSent, onChange }) {
  const loadStoredEntries = () => storage.getValue('outbox') ?? [];
  const entriesById = new Map(
    loadStoredEntries().map((entry) => [entry.clientId, { ...entry, status: 'failed' }]),
  );
  let sendQueue = Promise.resolve();

  function removeEntry(clientId) {
    if (!entriesById.delete(clientId)) return;
    // The stored list is read again because other tabs write to it too.
    const otherEntries = loadStoredEntries().filter((entry) => entry.clientId !== clientId);
    storage.setValue('outbox', otherEntries);
  }

  function updateEntry(entry, changes) {
    Object.assign(entry, changes);
    onChange();
  }

  async function sendEntry(entry) {
    const { clientId, text, file } = entry;
    try {
      const handleProgress = (progress) => updateEntry(entry, { progress });
      onSent(
        await (file ? api.sendFile(clientId, file, handleProgress) : api.sendText(clientId, text)),
      );
    } catch (error) {
      updateEntry(entry, { status: 'failed', errorStatus: error.status });
    }
  }

  function queueEntry(entry) {
    entriesById.set(entry.clientId, entry);
    updateEntry(entry, { status: 'pending', progress: 0 });
    sendQueue = sendQueue.then(() => sendEntry(entry));
  }

  function createEntry(content) {
    const sentAt = new Date().toISOString();
    return { clientId: createClientId(), author: 'customer', sentAt, ...content };
  }

  return {
    removeEntry,
    retryEntry: queueEntry,
    listEntries: () => [...entriesById.values()],
    addFile: (file) => queueEntry(createEntry({ file })),
    addText(text) {
      const entry = createEntry({ text });
      storage.setValue('outbox', [...loadStoredEntries(), entry]);
      queueEntry(entry);
    },
  };
}
