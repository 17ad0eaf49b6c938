import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useCancelConnectionMutation } from '../../../api/generated/endpoints';

/**
 * Cancels the attempt `connectionId`, unless null, when the owner leaves this screen. The server
 * then erases its tokens. A failure is not shown, because the attempt also expires by itself.
 */
export function useCancelOnLeave(connectionId) {
  const navigation = useNavigation();
  const [cancelConnection] = useCancelConnectionMutation();

  useEffect(() => {
    if (connectionId !== null) {
      return navigation.addListener('beforeRemove', () => cancelConnection({ connectionId }));
    }
  }, [cancelConnection, connectionId, navigation]);
}
