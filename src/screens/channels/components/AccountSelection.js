import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { useCompleteConnectionMutation } from '../../../api/generated/endpoints';
import { Avatar, Banner, Button, Row, RowGroup, ScrollScreen } from '../../../components';
import { BanIcon, CircleCheckIcon, CircleIcon } from '../../../components/icons';
import { colors } from '../../../theme';
import { getChannelStatus } from '../channelStatus';
import { useCancelOnLeave } from '../hooks/useCancelOnLeave';
import { useShowConnectedChannel } from '../hooks/useShowConnectedChannel';
import { ChannelHero } from './ChannelHero';
import { RetryableConnectionFailure } from './ConnectionFailure';
import { ConnectionProgress } from './ConnectionProgress';

/** @param {{ channel?: object }} props `channel` is this business's earlier connection of it. */
function AccountRow({ account, channel, isSelected, onPress }) {
  const { t } = useTranslation('channels');
  const UnselectedIcon = account.isAvailable ? CircleIcon : BanIcon;
  const Icon = isSelected ? CircleCheckIcon : UnselectedIcon;
  const statusText = channel && t(`statuses.${getChannelStatus(channel).statusKey}`);

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      disabled={!account.isAvailable}
      leading={<Avatar name={account.displayName} size={40} />}
      title={account.displayName}
      subtitle={account.isAvailable ? statusText : t('result.accountInUse')}
      trailing={<Icon size={22} color={isSelected ? colors.accent : colors.textSecondary} />}
      onPress={onPress}
    />
  );
}

/** Connects the account that the owner chooses. A single account is connected without asking. */
export function AccountSelection({ header, provider, channels, connection, code }) {
  const { t } = useTranslation('channels');
  const showConnectedChannel = useShowConnectedChannel();
  const [completeConnection, { error, isLoading, isSuccess, isError }] =
    useCompleteConnectionMutation();
  useCancelOnLeave(isLoading || isSuccess ? null : connection.id);
  const { accounts } = connection;
  const onlyAccountId = accounts.length === 1 ? accounts[0].externalAccountId : null;
  const [selectedAccountId, setSelectedAccountId] = useState(onlyAccountId);

  const findChannel = ({ externalAccountId }) =>
    channels.find(
      (channel) =>
        channel.provider === connection.provider && channel.externalAccountId === externalAccountId,
    );

  async function connectSelectedAccount() {
    const body = { code, externalAccountId: selectedAccountId };
    const { data: channel } = await completeConnection({ connectionId: connection.id, body });
    if (channel) {
      showConnectedChannel(channel);
    }
  }

  const connectOnlyAccount = useEffectEvent(connectSelectedAccount);
  useEffect(() => {
    if (onlyAccountId) {
      connectOnlyAccount();
    }
  }, [onlyAccountId]);

  if (error?.code === 'connection_closed' || error?.status === 404) {
    return (
      <ScrollScreen header={header}>
        <RetryableConnectionFailure reason="expired" provider={provider} />
      </ScrollScreen>
    );
  }
  if (onlyAccountId && !isError) {
    return (
      <ScrollScreen header={header}>
        <ConnectionProgress />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {isError && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('actions.connect')}
            disabled={!selectedAccountId}
            isLoading={isLoading}
            onPress={connectSelectedAccount}
          />
        </>
      }
    >
      <ChannelHero
        kind={provider.kind}
        title={t(onlyAccountId ? 'result.notConnectedTitle' : 'result.chooseTitle')}
        message={!onlyAccountId && t('result.chooseMessage')}
      />
      <View role="radiogroup">
        <RowGroup>
          {accounts.map((account) => (
            <AccountRow
              key={account.externalAccountId}
              account={account}
              channel={findChannel(account)}
              isSelected={account.externalAccountId === selectedAccountId}
              onPress={() => setSelectedAccountId(account.externalAccountId)}
            />
          ))}
        </RowGroup>
      </View>
    </ScrollScreen>
  );
}
