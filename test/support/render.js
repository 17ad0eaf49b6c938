import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { tabRoutes } from '../../src/navigation/routes';
import { sessionStarted } from '../../src/redux/sessionSlice';
import { createStore } from '../../src/redux/store';
import { saveSession } from '../../src/services/sessionStorage';
import { createFakeServices } from './fakes/services';
import { createToken } from './token';

const Stack = createNativeStackNavigator();

async function renderSignedIn(navigator, { initialState, services: serviceOverrides }) {
  const services = createFakeServices(serviceOverrides);
  const store = createStore(services);
  const navigation = createNavigationContainerRef();
  store.dispatch(sessionStarted({ token: createToken(), isOnboarded: true }));

  await renderAsync(
    <AppProviders services={services} store={store} ref={navigation} initialState={initialState}>
      {navigator}
    </AppProviders>,
  );
  return { user: userEvent.setup(), navigation, services, store };
}

/**
 * Launches the whole app.
 *
 * @param {object} [options]
 * @param {object | null} [options.session] The stored session, or null for a signed-out phone.
 * @param {string} [options.url] The deep link that opens the app.
 * @param {object} [options.services] Overrides of the fake services.
 */
export async function renderApp({
  session = { token: createToken(), isOnboarded: true },
  url = null,
  services: serviceOverrides,
} = {}) {
  const services = createFakeServices(serviceOverrides);
  if (session) {
    await saveSession(session);
  }
  Linking.getInitialURL.mockResolvedValue(url);

  await renderAsync(<App services={services} />);
  return { user: userEvent.setup(), services };
}

/** Opens the signed-in app at a tab or, above the More tab, at a pushed screen. */
export function renderScreen(routeName, { params, services } = {}) {
  const route = { name: routeName, params };
  const createTabsRoute = (tabRoute) => ({ name: 'Tabs', state: { routes: [tabRoute] } });
  const isTab = Object.values(tabRoutes).some((tabRoute) => tabRoute.name === routeName);
  const routes = isTab ? [createTabsRoute(route)] : [createTabsRoute({ name: 'More' }), route];

  return renderSignedIn(<RootNavigator />, { initialState: { routes }, services });
}

/** Renders one element as the only screen, inside all of the app's providers. */
export function renderComponent(element, { services } = {}) {
  return renderSignedIn(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Component">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    { services },
  );
}
