// Runs axios on React Native's own XMLHttpRequest and FormData, down to the Networking module.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { sendRequest } from '../../src/api/baseQuery';
import { MultipartBody } from '../../src/api/MultipartBody';
import { createStore } from '../../src/redux/store';
import { createFakeServices } from '../support/fakes/services';

const FILE = { uri: 'file:///outbox/client-1', name: 'Menú 1.pdf', type: 'application/pdf' };

let nativeRequest;

NativeModules.Networking.sendRequest = Platform.select({
  ios({ headers, data }, setRequestId) {
    nativeRequest = { id: (nativeRequest?.id ?? 0) + 1, headers, parts: data.formData };
    setRequestId(nativeRequest.id);
  },
  android(_method, _url, id, headerEntries, { formData }) {
    const parts = formData.map((part) => ({ ...part, headers: Object.fromEntries(part.headers) }));
    nativeRequest = { id, headers: Object.fromEntries(headerEntries), parts };
  },
});

beforeAll(() => {
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
});

async function startUpload(onProgress) {
  const services = createFakeServices();
  const body = new MultipartBody({ file: FILE }, onProgress);
  sendRequest(
    { url: '/upload', method: 'POST', body },
    { ...createStore(services), extra: services },
  );
  await jest.advanceTimersByTimeAsync(0);
}

test('a file is passed by URI, with its type and its percent-encoded name', async () => {
  await startUpload();

  expect(nativeRequest.parts).toMatchObject([
    {
      uri: FILE.uri,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="Men%C3%BA%201.pdf"',
        'content-type': 'application/pdf',
      },
    },
  ]);
});

test('the native module chooses the content type and its boundary', async () => {
  await startUpload();

  expect(nativeRequest.headers).not.toHaveProperty('content-type');
});

test('native progress events are reported as a fraction', async () => {
  const onProgress = jest.fn();
  await startUpload(onProgress);

  DeviceEventEmitter.emit('didSendNetworkData', [nativeRequest.id, 250, 1000]);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});
