import { BubbleDomainScreen } from './BubbleDomainScreen';
import { ChannelScreen } from './ChannelScreen';
import { ChannelsScreen } from './ChannelsScreen';
import { ConnectionResultScreen } from './ConnectionResultScreen';
import { CONNECTION_RETURN_PATH } from './connectionReturnPath';
import { ConnectProviderScreen } from './ConnectProviderScreen';

export const stackRoutes = [
  { name: 'Channels', component: ChannelsScreen, path: 'channels' },
  { name: 'Channel', component: ChannelScreen, path: 'channels/:channelId' },
  { name: 'ConnectProvider', component: ConnectProviderScreen, path: 'connect/:providerId' },
  {
    name: 'ConnectionResult',
    component: ConnectionResultScreen,
    // Facebook appends the fragment "#_=_", which browsers carry through the server's redirect.
    path: { path: CONNECTION_RETURN_PATH, parse: { code: (code) => code.split('#')[0] } },
  },
  { name: 'BubbleDomain', component: BubbleDomainScreen, path: 'chat-bubble' },
];
