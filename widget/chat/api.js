const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

export class RequestError extends Error {
  /** `status` is 0 when no response arrived. */
  constructor(status) {
    super(`request failed with status ${status}`);
    this.status = status;
  }
}

/** Uses XMLHttpRequest because fetch does not report the progress of an upload. */
function sendRequest(method, url, { token, body, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const isUpload = body instanceof FormData;
    request.open(method, url);
    request.responseType = 'json';
    request.timeout = isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    if (token) request.setRequestHeader('Authorization', `Bearer ${token}`);
    if (isUpload) request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    else if (body) request.setRequestHeader('Content-Type', 'application/json');
    request.onloadend = () => {
      if (request.status >= 200 && request.status < 300) resolve(request.response);
      else reject(new RequestError(request.status));
    };
    request.send(isUpload ? body : JSON.stringify(body));
  });
}

/** `onSessionChange` is called when the stored token is created, replaced or rejected. */
export function createApi({ baseUrl, widgetKey, storage }, onSessionChange) {
  let sessionPromise;

  function storeToken(token) {
    storage.setValue('token', token);
    onSessionChange();
    return token;
  }

  async function createSession() {
    const url = new URL(`${widgetKey}/sessions`, baseUrl);
    const body = { displayName: storage.getValue('displayName') };
    try {
      return storeToken((await sendRequest('POST', url, { body })).token);
    } finally {
      sessionPromise = null;
    }
  }

  async function callApi(method, path, options) {
    const token = storage.getValue('token') ?? (await (sessionPromise ??= createSession()));
    try {
      return await sendRequest(method, new URL(path, baseUrl), { ...options, token });
    } catch (error) {
      if (error.status === 401 && storage.getValue('token') === token) storeToken(null);
      throw error;
    }
  }

  return {
    listMessages: (cursor) =>
      callApi('GET', cursor ? `messages?${new URLSearchParams({ cursor })}` : 'messages'),
    sendText: (clientId, text) => callApi('POST', 'messages', { body: { clientId, text } }),
    sendFile(clientId, file, onProgress) {
      const body = new FormData();
      body.append('clientId', clientId);
      body.append('file', file);
      return callApi('POST', 'attachments', { body, onProgress });
    },
    markRead: (sequence) => callApi('POST', 'messages/read', { body: { sequence } }),
    async setDisplayName(displayName) {
      if (storage.getValue('token') || sessionPromise) {
        storeToken((await callApi('PUT', 'visitor', { body: { displayName } })).token);
      }
      storage.setValue('displayName', displayName);
    },
  };
}
