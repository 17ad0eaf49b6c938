import { API_URL } from '../api';
import { FakeDateTimePicker } from './DateTimePicker';
import { FakeSocket } from './socket';

export function createFakeServices(overrides) {
  const socket = new FakeSocket();
  return {
    apiUrl: API_URL,
    socket,
    createSocket: jest.fn(() => socket),
    DateTimePicker: FakeDateTimePicker,
    googleSignIn: { isAvailable: true, requestIdToken: jest.fn(async () => 'google-id-token') },
    mediaPicker: {
      pickFromLibrary: jest.fn(async () => ({ status: 'cancelled' })),
      pickDocument: jest.fn(async () => ({ status: 'cancelled' })),
    },
    ...overrides,
  };
}
