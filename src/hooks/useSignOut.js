import { useDispatch, useSelector } from 'react-redux';

import { useLogOutUserMutation } from '../api/generated/endpoints';
import { selectToken, sessionEnded } from '../redux/sessionSlice';
import { isTokenRevoked, queueSignOut } from '../services/offline/pendingSignOuts';
import { useServices } from '../services/ServicesContext';

export function useSignOut() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const { notifications } = useServices();
  const [logOutUser, { isLoading: isSigningOut }] = useLogOutUserMutation();

  async function signOut() {
    if (!isTokenRevoked(await logOutUser())) {
      // Neither failure may keep the owner signed in.
      await Promise.allSettled([queueSignOut(token), notifications.suspendDelivery()]);
    }
    dispatch(sessionEnded());
  }

  return { signOut, isSigningOut };
}
