import { useNetInfo } from '@react-native-community/netinfo';

export function useIsOffline() {
  // isConnected is null until the first reading arrives.
  return useNetInfo().isConnected === false;
}
