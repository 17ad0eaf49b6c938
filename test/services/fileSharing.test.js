import { File } from 'expo-file-system';

import { fileSharing } from '../../src/services/device/fileSharing';

jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    create() {}
  },
  File: class {
    static createDownloadTask = jest.fn();
  },
}));

const REQUEST = { url: 'https://api.shopbell.test/export', fileName: 'contacts.xlsx' };

test('downloadFile reports progress only if the size is known', async () => {
  const progressValues = [];
  File.createDownloadTask.mockImplementation((_url, _file, { onProgress }) => ({
    async downloadAsync() {
      onProgress({ bytesWritten: 10, totalBytes: -1 });
      onProgress({ bytesWritten: 10, totalBytes: 40 });
      return { uri: 'file:///contacts.xlsx' };
    },
  }));

  await fileSharing.downloadFile({ ...REQUEST, onProgress: (value) => progressValues.push(value) });

  expect(progressValues).toEqual([undefined, 0.25]);
});

test.each([
  ['Unable to download a file: HTTP 429', 429],
  ['Unable to download a file: server returned HTTP 503', 503],
  ['Unable to download a file: failed to connect to port 443', null],
])('downloadFile converts "%s" to status %s', async (message, expectedStatus) => {
  File.createDownloadTask.mockReturnValue({
    downloadAsync: () => Promise.reject(new Error(message)),
  });

  await expect(fileSharing.downloadFile(REQUEST)).rejects.toHaveProperty('status', expectedStatus);
});
