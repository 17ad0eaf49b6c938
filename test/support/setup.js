import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { server } from './api';
import { createDefaultHandler } from './defaultHandler';
import { setIsConnected } from './fakes/netInfo';

configure({ asyncUtilTimeout: 3000 });
// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

i18n.options.saveMissing = true;
i18n.options.missingKeyHandler = (_languages, namespace, key) => {
  throw new Error(`Missing translation key "${namespace}:${key}"`);
};

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));

beforeEach(async () => {
  // findBy* and waitFor advance fake timers, so results do not depend on the machine's speed.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.clearAllMocks();
  setIsConnected(true);
  server.resetHandlers(createDefaultHandler());
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  jest.useRealTimers();
});

afterAll(() => server.close());
