import { File } from 'expo-file-system';

import { fileSharing } from '../../src/services/device/fileSharing';
import { registerExpoModule } from '../support/nativeModules';

// jest-expo gives expo-file-system this in-memory native module.
const { FileSystemDownloadTask } = require('../../node_modules/expo-file-system/mocks/FileSystem');

const startDownload = jest.spyOn(FileSystemDownloadTask.prototype, 'start');
const { shareAsync } = registerExpoModule('ExpoSharing', { shareAsync: jest.fn() });

const REQUEST = {
  url: 'https://api.shopbell.test/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'contacts.xlsx',
  onProgress: () => {},
};

beforeEach(() => {
  startDownload.mockImplementation(async function writeResponse(_url, destination) {
    this.emit('progress', { bytesWritten: 10, totalBytes: -1 });
    this.emit('progress', { bytesWritten: 10, totalBytes: 40 });
    destination.write('workbook');
    return destination.uri;
  });
});

test('the share sheet receives the downloaded file', async () => {
  await fileSharing.shareFile(await fileSharing.downloadFile(REQUEST), {});

  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect([sharedFile.name, await sharedFile.text()]).toEqual(['contacts.xlsx', 'workbook']);
});

test('a download sends its headers', async () => {
  await fileSharing.downloadFile(REQUEST);

  const [url, , { headers }] = startDownload.mock.lastCall;
  expect([url, headers]).toEqual([REQUEST.url, REQUEST.headers]);
});

test('progress is reported only if the size is known', async () => {
  const onProgress = jest.fn();

  await fileSharing.downloadFile({ ...REQUEST, onProgress });

  expect(onProgress.mock.calls.slice(0, 2)).toEqual([[undefined], [0.25]]);
});

test('a download deletes the previous one', async () => {
  const previousUri = await fileSharing.downloadFile(REQUEST);

  await fileSharing.downloadFile({ ...REQUEST, fileName: 'next.xlsx' });

  expect(new File(previousUri).exists).toBe(false);
});

test.each([
  ['Unable to download a file: HTTP 429', 429],
  ['Unable to download a file: server returned HTTP 503', 503],
  ['Unable to download a file: failed to connect to port 443', null],
])('the failure "%s" has the status %s', async (message, expectedStatus) => {
  startDownload.mockRejectedValueOnce(new Error(message));

  await expect(fileSharing.downloadFile(REQUEST)).rejects.toHaveProperty('status', expectedStatus);
});
