import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '../../src/i18n';
import { server } from './api';
import { setIsConnected } from './fakes/netInfo';

const HANDLERS_DIRECTORY = path.join(__dirname, '../handlers');
const handlerModules = readdirSync(HANDLERS_DIRECTORY).map((fileName) =>
  require(path.join(HANDLERS_DIRECTORY, fileName)),
);

configure({ asyncUtilTimeout: 3000 });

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
  server.resetHandlers(...handlerModules.flatMap((module) => module.createHandlers()));
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  jest.useRealTimers();
});

afterAll(() => server.close());
