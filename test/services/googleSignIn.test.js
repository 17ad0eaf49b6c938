import { NativeModules, Platform } from 'react-native';

import { googleSignIn } from '../../src/services/device/googleSignIn';

const SIGN_IN_CANCELLED = Platform.select({ ios: '-5', android: '12501' });
const nativeModule = {
  getConstants: () => ({ SIGN_IN_CANCELLED }),
  configure: async () => {},
  playServicesAvailable: async () => true,
  signIn: jest.fn(async () => ({ idToken: 'id-token', user: { email: 'ana@example.com' } })),
  signOut: jest.fn(async () => null),
};
NativeModules.RNGoogleSignin = nativeModule;

function rejectSignIn(code) {
  nativeModule.signIn.mockRejectedValueOnce(Object.assign(new Error('Sign-in failed'), { code }));
}

test("requestIdToken returns the chosen account's token", async () => {
  expect(await googleSignIn.requestIdToken()).toBe('id-token');
});

test("requestIdToken ends Google's session, so that the account chooser opens again", async () => {
  await googleSignIn.requestIdToken();

  expect(nativeModule.signOut).toHaveBeenCalledTimes(1);
});

test('requestIdToken returns null if the user cancels', async () => {
  rejectSignIn(SIGN_IN_CANCELLED);

  expect(await googleSignIn.requestIdToken()).toBeNull();
});

test('requestIdToken rejects after any other failure', async () => {
  rejectSignIn('10');

  await expect(googleSignIn.requestIdToken()).rejects.toHaveProperty('code', '10');
});
