import { File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

import { mediaPicker } from '../../src/services/device/mediaPicker';
import { registerExpoModule } from '../support/nativeModules';

const launchImageLibrary = jest.fn();
NativeModules.ImagePicker = { launchImageLibrary };
const { getDocumentAsync } = registerExpoModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(),
});

function createCachedCopy(fileName, sizeBytes = 10) {
  const file = new File(Paths.cache, fileName);
  file.write(new Uint8Array(sizeBytes));
  return file.uri;
}

function pickFromLibrary(response, options) {
  launchImageLibrary.mockImplementation((_options, callback) => callback(response));
  return mediaPicker.pickFromLibrary(options);
}

function pickDocument(asset) {
  getDocumentAsync.mockResolvedValue({ canceled: !asset, assets: asset ? [asset] : null });
  return mediaPicker.pickDocument();
}

describe('pickFromLibrary', () => {
  test('returns the copy, not the original', async () => {
    const uri = createCachedCopy('copy.jpg', 2048);
    const asset = { uri, fileName: 'tart.jpg', type: 'image/jpeg', originalPath: '/sdcard/1.jpg' };

    expect(await pickFromLibrary({ assets: [asset] })).toEqual({
      status: 'picked',
      file: { uri, name: 'tart.jpg', type: 'image/jpeg', size: 2048 },
    });
  });

  test('asks for HEIC to be converted', async () => {
    await pickFromLibrary({ didCancel: true });

    expect(launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe('compatible');
  });

  test.each([
    [false, 'photo'],
    [true, 'mixed'],
  ])('with allowsVideo %s offers the media type %s', async (allowsVideo, expectedType) => {
    await pickFromLibrary({ didCancel: true }, { allowsVideo });

    expect(launchImageLibrary.mock.lastCall[0].mediaType).toBe(expectedType);
  });

  test("uses the copy's name if the provider has none", async () => {
    const asset = { uri: createCachedCopy('copy.png'), fileName: null, type: 'image/png' };

    expect(await pickFromLibrary({ assets: [asset] })).toHaveProperty('file.name', 'copy.png');
  });

  test('rejects a photo that iOS could not download', async () => {
    const asset = { uri: 'file:///tmp/7C1E.jpg', fileName: '7C1E.jpg', type: 'image/jpg' };

    await expect(pickFromLibrary({ assets: [asset] })).rejects.toThrow('does not exist');
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
  ])('converts %j to the status %s', async (response, expectedStatus) => {
    expect(await pickFromLibrary(response)).toEqual({ status: expectedStatus });
  });

  test('rejects after any other error', async () => {
    const response = { errorCode: 'others', errorMessage: 'Unsupported file type' };

    await expect(pickFromLibrary(response)).rejects.toThrow('Unsupported file type');
  });
});

describe('pickDocument', () => {
  test('supplies the size and type that an Android provider omits', async () => {
    const uri = createCachedCopy('copy', 300);

    const { file } = await pickDocument({ uri, name: 'Prices', mimeType: null, size: null });

    expect(file).toEqual({ uri, name: 'Prices', type: 'application/octet-stream', size: 300 });
  });

  test('reports a cancellation', async () => {
    expect(await pickDocument(null)).toEqual({ status: 'cancelled' });
  });
});
