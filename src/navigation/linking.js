import { createURL } from 'expo-linking';
import { Linking } from 'react-native';

import { stackRoutes, tabRoutes } from './routes';

function mapNamesToPaths(routes) {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path]));
}

export const linking = {
  prefixes: [createURL('/')],
  // The default has a timeout of 150 ms, which drops the link in a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Puts the tabs under a linked screen, so that Back has a destination after a cold start.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapNamesToPaths(Object.values(tabRoutes)) },
      ...mapNamesToPaths(stackRoutes),
    },
  },
};
