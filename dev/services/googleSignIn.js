import axios from 'axios';

const GOOGLE_ACCOUNT_EMAIL = 'google.owner@example.com';
const REQUEST_TIMEOUT_MS = 5000;

/** Stands in for Google's SDK: the provider simulator signs an ID token that the server verifies. */
export function createSimulatedGoogleSignIn(simulatorUrl) {
  return {
    isAvailable: true,
    async requestIdToken() {
      const response = await axios.post(
        `${simulatorUrl}/google/id-tokens`,
        { email: GOOGLE_ACCOUNT_EMAIL },
        { timeout: REQUEST_TIMEOUT_MS },
      );
      return response.data.idToken;
    },
  };
}
