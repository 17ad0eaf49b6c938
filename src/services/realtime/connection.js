import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { buildRequestHeaders } from '../../api/headers';
import { sessionEnded } from '../../redux/sessionSlice';
import { resumeOutbox } from '../outbox';
import { eventHandlers } from './handlers';
import { createSynchronizer } from './synchronizer';
import { createTagInvalidator } from './tagInvalidator';

const POLLING_INTERVAL_MS = 30_000;
// Lets the owner's own sign-out, which also makes the server disconnect, finish first.
const SERVER_DISCONNECT_DELAY_MS = 2000;
const SOCKET_OPTIONS = {
  transports: ['websocket'],
  forceNew: true,
  reconnectionDelay: 1000,
  reconnectionDelayMax: 30_000,
};

/**
 * Applies the server's events to the cache, and polls while the socket is down.
 *
 * @returns {() => void} Closes the connection.
 */
export function openConnection({ apiUrl, createSocket, token, dispatch }) {
  const socket = createSocket(apiUrl, {
    ...SOCKET_OPTIONS,
    auth: { token },
    extraHeaders: buildRequestHeaders(token),
  });
  const { invalidateTags, cancelInvalidation } = createTagInvalidator(dispatch);
  const refetchMissedChanges = createSynchronizer(dispatch, socket);
  let reconnectTimeoutId;
  let wasOffline = false;

  function synchronizeState() {
    refetchMissedChanges();
    dispatch(resumeOutbox());
  }

  function reconnectWithoutBackoff() {
    if (!socket.connected) {
      socket.disconnect().connect();
    }
    dispatch(resumeOutbox());
  }

  for (const [eventName, handleEvent] of eventHandlers) {
    socket.on(eventName, (payload) => handleEvent(payload, { dispatch, invalidateTags }));
  }
  socket.on('connect', synchronizeState);
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') {
      dispatch(sessionEnded({ hasExpired: true }));
    }
  });
  socket.on('disconnect', (reason) => {
    // Socket.IO does not reconnect in this case. The handshake shows whether the token is revoked.
    if (reason === 'io server disconnect') {
      reconnectTimeoutId = setTimeout(() => socket.connect(), SERVER_DISCONNECT_DELAY_MS);
    }
  });

  const pollingIntervalId = setInterval(() => {
    if (AppState.currentState === 'background') {
      return;
    }
    // Socket.IO also stops reconnecting after a handshake that the server failed.
    if (!socket.active) {
      socket.connect();
    }
    synchronizeState();
  }, POLLING_INTERVAL_MS);

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      reconnectWithoutBackoff();
    }
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) {
      reconnectWithoutBackoff();
    }
    wasOffline = isConnected === false;
  });

  return function closeConnection() {
    clearInterval(pollingIntervalId);
    clearTimeout(reconnectTimeoutId);
    cancelInvalidation();
    appStateSubscription.remove();
    unsubscribeFromNetInfo();
    socket.removeAllListeners();
    socket.disconnect();
  };
}
