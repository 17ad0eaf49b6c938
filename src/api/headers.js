import { i18n } from '../i18n';

/** Returns the headers of every request to the server. `token` is null while signed out. */
export function buildRequestHeaders(token) {
  return { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }) };
}
