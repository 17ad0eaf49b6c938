import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { googleSignIn } from '../../src/services/device/googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  isSuccessResponse: (response) => response.type === 'success',
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

test("requestIdToken returns the chosen account's token", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });

  expect(await googleSignIn.requestIdToken()).toBe('id-token');
});

test('requestIdToken returns null if the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await googleSignIn.requestIdToken()).toBeNull();
});
