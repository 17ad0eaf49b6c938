import { createContext, useContext } from 'react';

/**
 * What an entry point passes to <App>.
 *
 * @typedef {object} Services
 * @property {string} apiUrl The server's origin, without a path.
 * @property {typeof import('socket.io-client').io} createSocket
 * @property {typeof import('./device/DateTimePicker').DateTimePicker} DateTimePicker
 * @property {typeof import('./device/fileSharing').fileSharing} fileSharing
 * @property {typeof import('./device/googleSignIn').googleSignIn} googleSignIn
 * @property {typeof import('./device/mediaPicker').mediaPicker} mediaPicker
 * @property {typeof import('./device/addressBook').addressBook} addressBook
 * @property {typeof import('./device/attachmentStorage').attachmentStorage} attachmentStorage
 * @property {typeof import('./device/notifications').notifications} notifications
 * @property {ReturnType<typeof import('./device/offlineDatabase').createOfflineDatabase>} offlineDatabase
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
