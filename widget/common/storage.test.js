import { createStorage } from './storage';

afterEach(() => jest.restoreAllMocks());

test('scopes values by widget key', () => {
  createStorage('first').setValue('token', 'abc');

  expect(createStorage('first').getValue('token')).toBe('abc');
  expect(createStorage('second').getValue('token')).toBeNull();
});

test('keeps values in memory when the browser blocks storage', () => {
  jest.spyOn(window, 'localStorage', 'get').mockImplementation(() => {
    throw new DOMException('access denied', 'SecurityError');
  });
  const storage = createStorage('widget-key');

  storage.setValue('token', 'abc');

  expect(storage.getValue('token')).toBe('abc');
  expect(storage.getValue('draft')).toBeNull();
});
