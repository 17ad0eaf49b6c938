import { registerRootComponent } from 'expo';
import { io } from 'socket.io-client';

import { App } from './src/App';
import { DateTimePicker } from './src/services/device/DateTimePicker';
import { googleSignIn } from './src/services/device/googleSignIn';
import { mediaPicker } from './src/services/device/mediaPicker';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server origin when the app is built.');
}

const services = { apiUrl, createSocket: io, DateTimePicker, googleSignIn, mediaPicker };

registerRootComponent(() => <App services={services} />);
