import { registerRootComponent } from 'expo';
import { io } from 'socket.io-client';

import { App } from './src/App';
import { addressBook } from './src/services/device/addressBook';
import { attachmentStorage } from './src/services/device/attachmentStorage';
import { DateTimePicker } from './src/services/device/DateTimePicker';
import { fileSharing } from './src/services/device/fileSharing';
import { googleSignIn } from './src/services/device/googleSignIn';
import { mediaPicker } from './src/services/device/mediaPicker';
import { notifications } from './src/services/device/notifications';
import { createOfflineDatabase } from './src/services/device/offlineDatabase';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server origin when the app is built.');
}

const services = {
  apiUrl,
  createSocket: io,
  offlineDatabase: createOfflineDatabase(),
  addressBook,
  attachmentStorage,
  notifications,
  DateTimePicker,
  fileSharing,
  googleSignIn,
  mediaPicker,
};

registerRootComponent(() => <App services={services} />);
