import { useDispatch } from 'react-redux';

import { useLogOutUserMutation } from '../api/generated/endpoints';
import { sessionEnded } from '../redux/sessionSlice';

export function useSignOut() {
  const dispatch = useDispatch();
  const [logOutUser, { isLoading: isSigningOut }] = useLogOutUserMutation();

  async function signOut() {
    // The result is not checked: the phone discards its token even if revocation fails offline.
    await logOutUser();
    dispatch(sessionEnded());
  }

  return { signOut, isSigningOut };
}
