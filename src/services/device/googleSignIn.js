import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

// The web client id becomes the ID token's audience, which the server checks.
const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** @returns {Promise<string | null>} A Google ID token, or null if the user cancelled. */
async function requestIdToken() {
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (!isSuccessResponse(response)) {
    return null;
  }
  // Shopbell keeps its own session. Without this, Android would skip the account chooser next time.
  await GoogleSignin.signOut();
  return response.data.idToken;
}

export const googleSignIn = {
  isAvailable: Boolean(webClientId && (Platform.OS !== 'ios' || iosClientId)),
  requestIdToken,
};
