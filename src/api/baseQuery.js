import NetInfo from '@react-native-community/netinfo';
import axios, { AxiosError, isAxiosError } from 'axios';

import { i18n } from '../i18n';
import { selectToken, sessionEnded } from '../redux/sessionSlice';
import { buildRequestHeaders } from './headers';
import { MultipartBody } from './MultipartBody';

const REQUEST_TIMEOUT_MS = 15_000;
// Enough for the largest allowed file, 25 MB, at 1 Mbit/s.
const UPLOAD_TIMEOUT_MS = 240_000;

/**
 * @typedef {object} ApiError
 * @property {number | null} status The HTTP status, or null if no response arrived.
 * @property {string} code The server's code, or `offline`, `timeout`, `unreachable` or `unexpected`.
 * @property {string} message Text to show to the owner.
 * @property {{ field: string, message: string }[]} details
 */

async function getFallbackCode(axiosError) {
  if (axiosError.response) {
    return 'unexpected';
  }
  if ((await NetInfo.fetch()).isConnected === false) {
    return 'offline';
  }
  return axiosError.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
}

/** @returns {Promise<ApiError>} */
async function convertError(axiosError) {
  const status = axiosError.response?.status ?? null;
  const serverError = axiosError.response?.data?.error;
  if (serverError?.message) {
    return { ...serverError, status, details: serverError.details ?? [] };
  }
  const code = await getFallbackCode(axiosError);
  return { status, code, message: i18n.t(`errors.${code}`), details: [] };
}

function getBodyOptions(body, timeoutMs = REQUEST_TIMEOUT_MS) {
  if (body instanceof MultipartBody) {
    return {
      data: body.formData,
      timeout: UPLOAD_TIMEOUT_MS,
      // Without this axios declares a URL-encoded form, which Android's network layer rejects.
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress = 0 }) => body.onProgress?.(Math.min(progress, 1)),
    };
  }
  return { data: body, timeout: timeoutMs };
}

/**
 * The RTK Query base query. `request.token` replaces the current session's token, and a slow
 * endpoint sets `extraOptions.timeoutMs`.
 */
export async function sendRequest(request, queryApi, extraOptions) {
  const { dispatch, extra: services, getState, signal } = queryApi;
  const { url, method, params, body, token = selectToken(getState()) } = request;
  const { headers, ...bodyOptions } = getBodyOptions(body, extraOptions?.timeoutMs);

  try {
    const response = await axios.request({
      baseURL: services.apiUrl,
      url,
      method,
      params,
      paramsSerializer: { indexes: null },
      headers: { ...headers, ...buildRequestHeaders(token) },
      signal,
      transitional: { clarifyTimeoutError: true },
      ...bodyOptions,
    });
    if (response.data && response.headers['content-type']?.startsWith('text/html')) {
      // The API never responds with HTML, but a Wi-Fi captive portal does.
      throw new AxiosError(`${url} responded with HTML`, AxiosError.ERR_NETWORK);
    }
    return { data: response.data };
  } catch (cause) {
    if (!isAxiosError(cause)) {
      throw cause;
    }
    const error = await convertError(cause);
    if (error.code === 'offline' && queryApi.type === 'query') {
      // This failure is immediate, so its error would flash before the stored response is read.
      await services.offlineDatabase.waitForPendingCalls();
    }
    const isTokenRejected = error.status === 401 && error.code !== 'invalid_credentials';
    // A late response to an earlier session's request must not end the current session.
    if (isTokenRejected && token && token === selectToken(getState())) {
      dispatch(sessionEnded({ hasExpired: true }));
    }
    return { error };
  }
}
