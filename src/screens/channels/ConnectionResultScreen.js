import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetConnectionQuery } from '../../api/generated/endpoints';
import { ErrorState, ScreenHeader, ScrollScreen } from '../../components';
import { AccountSelection } from './components/AccountSelection';
import { ConnectionFailure, RetryableConnectionFailure } from './components/ConnectionFailure';
import { ConnectionProgress } from './components/ConnectionProgress';
import { useChannelsWithProviders } from './hooks/useChannelsWithProviders';
import { useShowConnectedChannel } from './hooks/useShowConnectedChannel';

/** Returns a key of `channels:failures`, or null if an account is or can be connected. */
function getFailureReason({ failureReason, channel, accounts }) {
  if (failureReason || channel) {
    return failureReason;
  }
  // The server lists no accounts unless the link has the attempt's confirmation code.
  if (accounts.length === 0) {
    return 'expired';
  }
  return accounts.some((account) => account.isAvailable) ? null : 'account_in_use';
}

/** Handles a link that is opened again after its account was connected. */
function CompletedConnection({ channel }) {
  const showConnectedChannel = useShowConnectedChannel();
  const showChannel = useEffectEvent(() => showConnectedChannel(channel));

  useEffect(() => showChannel(), []);

  return <ConnectionProgress />;
}

/** The target of the deep link that ends a provider's authorization. */
export function ConnectionResultScreen({ route }) {
  const { t } = useTranslation('channels');
  // Anyone can compose a link, so the outcome is read from the server and not from its `error`.
  const { connectionId, code } = route.params ?? {};
  const {
    channels,
    providersById,
    error: providersError,
    refetch: refetchProviders,
  } = useChannelsWithProviders();
  const query = useGetConnectionQuery(
    { connectionId, code },
    { skip: !connectionId, refetchOnMountOrArgChange: true },
  );
  const connection = query.currentData;
  const provider = providersById[connection?.provider];
  const failureReason = provider && getFailureReason(connection);
  const header = (
    <ScreenHeader title={t(provider ? `providers.${provider.provider}.name` : 'result.title')} />
  );

  function renderOutcome() {
    if (failureReason) {
      return <RetryableConnectionFailure reason={failureReason} provider={provider} />;
    }
    if (connection?.channel) {
      return <CompletedConnection channel={connection.channel} />;
    }
    if (!connectionId || query.error?.status === 404) {
      return <ConnectionFailure reason="expired" />;
    }
    const error = query.error ?? providersError;
    const refetchAll = () => Promise.all([query.refetch(), refetchProviders()]);
    return error ? <ErrorState error={error} onRetry={refetchAll} /> : <ConnectionProgress />;
  }

  if (provider && !failureReason && !connection.channel) {
    return (
      <AccountSelection
        key={connection.id}
        header={header}
        provider={provider}
        channels={channels}
        connection={connection}
        code={code}
      />
    );
  }
  return <ScrollScreen header={header}>{renderOutcome()}</ScrollScreen>;
}
