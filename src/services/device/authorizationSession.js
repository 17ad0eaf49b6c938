import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/**
 * Opens a provider's consent page, and resolves with the query parameters of the redirect to
 * `returnUrl`, or with null after a dismissal. A dismissed attempt must be left to expire: on
 * Android the deep link can follow the dismissal.
 */
export async function openAuthorizationSession(authorizationUrl, returnUrl) {
  const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
  return result.type === 'success' ? parse(result.url).queryParams : null;
}
