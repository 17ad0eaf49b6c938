/** The messages that the server has stored, merged by id from pages, responses and the socket. */
export function createHistory(api) {
  const messagesById = new Map();
  // Every message up to this sequence has been fetched. Socket events can leave gaps after it.
  let syncedSequence = null;
  let olderCursor = null;

  function addMessage(message) {
    messagesById.set(message.id, message);
  }

  async function fetchPage(cursor) {
    const page = await api.listMessages(cursor);
    page.items.forEach(addMessage);
    return page;
  }

  return {
    addMessage,
    listMessages: () =>
      [...messagesById.values()].sort((first, second) => first.sequence - second.sequence),
    hasOlderMessages: () => olderCursor !== null,
    isLoaded: () => syncedSequence !== null,

    /** Fetches the newest page, and then older ones until they reach the previous fetch. */
    async fetchNewMessages() {
      let page = await fetchPage();
      const newestSequence = page.items[0]?.sequence ?? 0;
      if (syncedSequence === null) {
        olderCursor = page.nextCursor;
      } else {
        while (page.nextCursor && page.items.at(-1).sequence > syncedSequence) {
          page = await fetchPage(page.nextCursor);
        }
      }
      syncedSequence = newestSequence;
    },

    async fetchOlderMessages() {
      olderCursor = (await fetchPage(olderCursor)).nextCursor;
    },
  };
}
