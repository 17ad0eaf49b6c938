async function openDirectory() {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle('outbox', { create: true });
}

/** Stands in for expo-file-system with the browser's origin private file system. */
export const browserAttachmentStorage = {
  async saveFile(clientId, pickedFile) {
    const fileHandle = await (await openDirectory()).getFileHandle(clientId, { create: true });
    await pickedFile.stream().pipeTo(await fileHandle.createWritable());
  },
  async getFormDataPart(clientId, { name, type }) {
    const fileHandle = await (await openDirectory()).getFileHandle(clientId);
    return new File([await fileHandle.getFile()], name, { type });
  },
  listClientIds: async () => Array.fromAsync((await openDirectory()).keys()),
  deleteFile: async (clientId) => (await openDirectory()).removeEntry(clientId),
};
