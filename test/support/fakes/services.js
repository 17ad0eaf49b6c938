import { API_URL } from '../api';
import { FakeDateTimePicker } from './DateTimePicker';
import { createFakeNotifications } from './notifications';
import { createFakeAttachmentStorage, createFakeOfflineDatabase } from './offlineStorage';
import { FakeSocket } from './socket';

export function createFakeServices(overrides) {
  const socket = new FakeSocket();
  return {
    apiUrl: API_URL,
    socket,
    createSocket: jest.fn(() => socket),
    DateTimePicker: FakeDateTimePicker,
    fileSharing: {
      deleteDownloads: jest.fn(),
      downloadFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      shareFile: jest.fn(async () => {}),
    },
    googleSignIn: { isAvailable: true, requestIdToken: jest.fn(async () => 'google-id-token') },
    mediaPicker: {
      pickFromLibrary: jest.fn(async () => ({ status: 'cancelled' })),
      pickDocument: jest.fn(async () => ({ status: 'cancelled' })),
    },
    addressBook: {
      requestPermission: jest.fn(async () => true),
      listPhoneNumbers: jest.fn(async () => []),
    },
    attachmentStorage: createFakeAttachmentStorage(),
    notifications: createFakeNotifications(),
    offlineDatabase: createFakeOfflineDatabase(),
    ...overrides,
  };
}
