import '@expo/metro-runtime';
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { io } from 'socket.io-client';

import { App } from '../src/App';
import { DateTimePicker } from '../src/services/device/DateTimePicker';
import { fileSharing } from '../src/services/device/fileSharing';
import { createOfflineDatabase } from '../src/services/device/offlineDatabase';
import { sampleAddressBook } from './services/addressBook';
import { browserAttachmentStorage } from './services/attachmentStorage';
import { BrowserDateTimePicker } from './services/BrowserDateTimePicker';
import { browserFileSharing } from './services/fileSharing';
import { createSimulatedGoogleSignIn } from './services/googleSignIn';
import { documentMediaPicker } from './services/mediaPicker';
import { simulatedNotifications } from './services/notifications';

const isBrowser = Platform.OS === 'web';

// The server runs on Metro's host, so a phone on the same network reaches it at that address.
const hostname = isBrowser
  ? window.location.hostname
  : new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ||
  `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || 8000}`;
const simulatorUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_SIMULATOR_PORT || 8001}`;

function createDeviceServices() {
  if (isBrowser || isRunningInExpoGo()) {
    return {
      googleSignIn: createSimulatedGoogleSignIn(simulatorUrl),
      mediaPicker: documentMediaPicker,
      notifications: simulatedNotifications,
    };
  }
  // Required lazily, because importing a native module that the runtime lacks throws.
  return {
    googleSignIn: require('../src/services/device/googleSignIn').googleSignIn,
    mediaPicker: require('../src/services/device/mediaPicker').mediaPicker,
    notifications: require('../src/services/device/notifications').notifications,
  };
}

const services = {
  apiUrl,
  createSocket: io,
  DateTimePicker: isBrowser ? BrowserDateTimePicker : DateTimePicker,
  fileSharing: isBrowser ? browserFileSharing : fileSharing,
  addressBook: isBrowser
    ? sampleAddressBook
    : require('../src/services/device/addressBook').addressBook,
  attachmentStorage: isBrowser
    ? browserAttachmentStorage
    : require('../src/services/device/attachmentStorage').attachmentStorage,
  offlineDatabase: createOfflineDatabase(),
  ...createDeviceServices(),
};

// In a browser, a channel's authorization returns to a popup, which hands its result to the app.
maybeCompleteAuthSession();

registerRootComponent(() => <App services={services} />);
