import { i18n } from '../i18n';

/** Distinguishes the base query's errors from exceptions, whose messages are not for the owner. */
export function isApiError(error) {
  return Array.isArray(error?.details);
}

export function getErrorMessage(error) {
  return isApiError(error) ? error.message : i18n.t('errors.unexpected');
}

/** True if the server did not answer or failed, so that the same request can succeed later. */
export function isTemporaryError(error) {
  return isApiError(error) && (error.status === null || error.status >= 500);
}
