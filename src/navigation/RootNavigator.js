import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { selectSession } from '../redux/sessionSlice';
import { PushNotifications } from '../screens/alerts/PushNotifications';
import { authRoutes } from '../screens/auth/routes';
import { onboardingRoute } from '../screens/business/routes';
import { useRealtime } from '../services/realtime/useRealtime';
import { stackRoutes } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const signedInRoutes = [
  { name: 'Tabs', getComponent: () => TabNavigator, options: { animation: 'fade' } },
  ...stackRoutes,
];

/** The navigator shows the first route whenever the current one leaves this list. */
function listAvailableRoutes({ token, isOnboarded }) {
  if (!token) {
    return authRoutes;
  }
  return isOnboarded ? signedInRoutes : [onboardingRoute, ...signedInRoutes];
}

function RealtimeConnection() {
  useRealtime();
  return null;
}

export function RootNavigator() {
  const session = useSelector(selectSession);

  if (!session.isRestored) {
    return null;
  }
  return (
    <>
      {session.token && <RealtimeConnection />}
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {listAvailableRoutes(session).map(({ name, getComponent, options, getId }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={options}
            getId={getId}
          />
        ))}
      </Stack.Navigator>
      {session.token && <PushNotifications />}
    </>
  );
}
