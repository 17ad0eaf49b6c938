import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState } from '../../../components';
import { UnplugIcon } from '../../../components/icons';
import { useConnectProvider } from '../hooks/useConnectProvider';

/** Explains `reason`, a key of `channels:failures`. `retryAction` is the props of a <Button>. */
export function ConnectionFailure({ reason, retryAction }) {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const backAction = {
    label: t('actions.backToChannels'),
    onPress: () => navigation.popTo('Channels', undefined, { merge: true }),
  };

  return (
    <EmptyState
      icon={UnplugIcon}
      tone="warning"
      title={t(`failures.${reason}.title`)}
      message={t(`failures.${reason}.message`)}
      action={retryAction ?? backAction}
      secondaryAction={retryAction && backAction}
    />
  );
}

export function RetryableConnectionFailure({ reason, provider }) {
  const { t } = useTranslation('channels');
  const { connectProvider, isConnecting } = useConnectProvider(provider);
  const retryAction = {
    label: t('result.tryAgain'),
    isLoading: isConnecting,
    onPress: () => connectProvider(),
  };

  return (
    <>
      <ConnectionFailure reason={reason} retryAction={retryAction} />
      {reason === 'no_accounts' && (
        <Banner tone="neutral" message={t(`providers.${provider.provider}.requirement`)} />
      )}
    </>
  );
}
