import { CONNECTION_RETURN_PATH } from './connectionReturnPath';

export const stackRoutes = [
  {
    name: 'Channels',
    getComponent: () => require('./ChannelsScreen').ChannelsScreen,
    path: 'channels',
  },
  {
    name: 'Channel',
    getComponent: () => require('./ChannelScreen').ChannelScreen,
    path: 'channels/:channelId',
  },
  {
    name: 'ConnectProvider',
    getComponent: () => require('./ConnectProviderScreen').ConnectProviderScreen,
    path: 'connect/:providerId',
  },
  {
    name: 'ConnectionResult',
    getComponent: () => require('./ConnectionResultScreen').ConnectionResultScreen,
    // Facebook appends the fragment "#_=_", which browsers carry through the server's redirect.
    path: { path: CONNECTION_RETURN_PATH, parse: { code: (code) => code.split('#')[0] } },
  },
  {
    name: 'BubbleDomain',
    getComponent: () => require('./BubbleDomainScreen').BubbleDomainScreen,
    path: 'chat-bubble',
  },
];
