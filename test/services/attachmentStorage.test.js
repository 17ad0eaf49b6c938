import { File, Paths } from 'expo-file-system';

import { attachmentStorage } from '../../src/services/device/attachmentStorage';

const METADATA = { name: 'Prices.pdf', type: 'application/pdf' };

async function saveAttachment(clientId) {
  const pickerCopy = new File(Paths.cache, 'picked.pdf');
  pickerCopy.write('%PDF-');
  await attachmentStorage.saveFile(clientId, { ...METADATA, uri: pickerCopy.uri });
  return pickerCopy;
}

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test('a new installation has no attachments', async () => {
  expect(await attachmentStorage.listClientIds()).toEqual([]);
});

test("an attachment can be uploaded after the picker's copy was deleted", async () => {
  (await saveAttachment('client-1')).delete();

  const { uri, ...metadata } = await attachmentStorage.getFormDataPart('client-1', METADATA);

  expect(await new File(uri).text()).toBe('%PDF-');
  expect(metadata).toEqual(METADATA);
});

test('deleting an attachment keeps the others', async () => {
  await saveAttachment('client-1');
  await saveAttachment('client-2');

  await attachmentStorage.deleteFile('client-1');

  expect(await attachmentStorage.listClientIds()).toEqual(['client-2']);
});
