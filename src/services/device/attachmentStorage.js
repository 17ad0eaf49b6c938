// Copies of queued attachments, named by client id. A picker's own copy is in a cache directory,
// which the system can empty at any time.
import { Directory, File, Paths } from 'expo-file-system';

// Paths are never stored, because iOS moves the document directory when the app is updated.
const directory = new Directory(Paths.document, 'outbox');

/** @param {import('./mediaPicker').PickedFile} pickedFile */
async function saveFile(clientId, pickedFile) {
  directory.create({ idempotent: true });
  await new File(pickedFile.uri).copy(new File(directory, clientId));
}

/** Resolves with the value that FormData uploads. */
async function getFormDataPart(clientId, { name, type }) {
  return { uri: new File(directory, clientId).uri, name, type };
}

async function listClientIds() {
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

async function deleteFile(clientId) {
  new File(directory, clientId).delete();
}

export const attachmentStorage = { saveFile, getFormDataPart, listClientIds, deleteFile };
