import { io } from 'socket.io-client';

const REFUSED_RETRY_DELAY_MS = 60_000;

/** Opens the visitor's socket. `handlers` maps event names to listeners. */
export function createSocket({ baseUrl, storage }, handlers) {
  const socket = io(new URL('/widget', baseUrl).href, {
    path: new URL('../socket.io', baseUrl).pathname,
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: 15_000,
    auth: (sendAuth) => sendAuth({ token: storage.getValue('token') }),
  });

  function syncConnection() {
    if (!storage.getValue('token')) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  Object.entries(handlers).forEach(([name, handler]) => socket.on(name, handler));
  socket.on('connect_error', () => {
    // Socket.IO retries after a network failure, but not after the server refuses the handshake.
    if (!socket.active) setTimeout(syncConnection, REFUSED_RETRY_DELAY_MS);
  });

  return { syncConnection, isConnected: () => socket.connected };
}
