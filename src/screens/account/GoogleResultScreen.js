import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getErrorMessage, isTemporaryError } from '../../api/errors';
import { api, useCompleteGoogleConnectionMutation } from '../../api/generated/endpoints';
import { ErrorState, ScreenHeader, ScrollScreen, useSnackbar } from '../../components';
import { playSuccessHaptic } from '../../services/device/haptics';
import { ConnectionProgress } from '../channels/components/ConnectionProgress';
import { GoogleFailure } from './components/GoogleFailure';

const FAILURE_REASONS = [
  'denied',
  'permission_missing',
  'provider_rejected',
  'provider_unavailable',
];

function ConnectionCompletion({ feature, connectionId, code }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const [requestCompletion, { error }] = useCompleteGoogleConnectionMutation();

  async function completeConnection() {
    const { data: googleStatus } = await requestCompletion({ connectionId, body: { code } });
    if (!googleStatus) {
      return;
    }
    dispatch(api.util.updateQueryData('getGoogleStatus', undefined, () => googleStatus));
    // A link that is opened again succeeds without connecting anything.
    if (googleStatus[feature].status === 'connected') {
      playSuccessHaptic();
      showSnackbar(t('channels:connect.connected', { name: t(`google.${feature}.name`) }));
    }
    if (navigation.isFocused()) {
      navigation.popTo('Account');
    }
  }

  const completeOnMount = useEffectEvent(completeConnection);
  useEffect(() => {
    completeOnMount();
  }, []);

  if (!error) {
    return <ConnectionProgress />;
  }
  if (isTemporaryError(error)) {
    return (
      <ErrorState title={t('google.failureTitle')} error={error} onRetry={completeConnection} />
    );
  }
  const message = error.status === 404 ? t('google.failures.expired') : getErrorMessage(error);
  return <GoogleFailure feature={feature} message={message} />;
}

/** The target of the deep link that ends Google's authorization. */
export function GoogleResultScreen({ route }) {
  const { t } = useTranslation('account');
  const { feature, connectionId, code, error } = route.params;
  // Anyone can compose a link, so `error` only selects one of the app's own texts.
  const failureReason = FAILURE_REASONS.includes(error) ? error : 'expired';

  return (
    <ScrollScreen header={<ScreenHeader title={t(`google.${feature}.name`)} />}>
      {connectionId && code ? (
        <ConnectionCompletion
          key={connectionId}
          feature={feature}
          connectionId={connectionId}
          code={code}
        />
      ) : (
        <GoogleFailure feature={feature} message={t(`google.failures.${failureReason}`)} />
      )}
    </ScrollScreen>
  );
}
