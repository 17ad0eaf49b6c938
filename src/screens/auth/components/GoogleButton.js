import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { isApiError } from '../../../api/errors';
import { useLogInWithGoogleMutation } from '../../../api/generated/endpoints';
import { Button, GoogleIcon, useSnackbar } from '../../../components';
import { sessionStarted } from '../../../redux/sessionSlice';
import { useServices } from '../../../services/ServicesContext';

/** Signs in, or registers on first use. A build without Google client ids has no such button. */
export function GoogleButton({ disabled }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { googleSignIn } = useServices();
  const { showError, showSnackbar } = useSnackbar();
  const [logInWithGoogle] = useLogInWithGoogleMutation();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function handlePress() {
    setIsSigningIn(true);
    try {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken) {
        dispatch(sessionStarted(await logInWithGoogle({ body: { idToken } }).unwrap()));
      }
    } catch (error) {
      if (isApiError(error)) {
        showError(error);
      } else {
        console.warn('googleSignIn.requestIdToken failed.', error);
        showSnackbar(t('google.failed'));
      }
    } finally {
      setIsSigningIn(false);
    }
  }

  if (!googleSignIn.isAvailable) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon={GoogleIcon}
      label={t('google.submit')}
      isLoading={isSigningIn}
      disabled={disabled}
      onPress={handlePress}
    />
  );
}
