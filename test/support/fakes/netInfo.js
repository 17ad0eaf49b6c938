import { useSyncExternalStore } from 'react';

const listeners = new Set();
let networkState = { isConnected: true };

export function setIsConnected(isConnected) {
  networkState = { isConnected };
  listeners.forEach((listener) => listener(networkState));
}

export function addEventListener(listener) {
  listeners.add(listener);
  listener(networkState);
  return () => listeners.delete(listener);
}

export function useNetInfo() {
  return useSyncExternalStore(addEventListener, () => networkState);
}

const fetchState = async () => networkState;

export default { addEventListener, configure: () => {}, fetch: fetchState, refresh: fetchState };
