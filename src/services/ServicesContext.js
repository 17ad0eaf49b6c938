import { createContext, useContext } from 'react';

/**
 * What an entry point passes to <App>.
 *
 * @typedef {object} Services
 * @property {string} apiUrl The server's origin, without a path.
 * @property {typeof import('socket.io-client').io} createSocket
 * @property {typeof import('./device/DateTimePicker').DateTimePicker} DateTimePicker
 * @property {typeof import('./device/googleSignIn').googleSignIn} googleSignIn
 * @property {typeof import('./device/mediaPicker').mediaPicker} mediaPicker
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
