import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Pill, Row, RowGroup, Spinner } from '../../../components';
import { BotIcon, GlobeIcon, PlusIcon, UnplugIcon } from '../../../components/icons';
import { getChannelStatus } from '../channelStatus';
import { useConnectProvider } from '../hooks/useConnectProvider';
import { useDisconnectChannel } from '../hooks/useDisconnectChannel';
import { splitDisplayName } from '../splitDisplayName';
import { ChannelHero } from './ChannelHero';
import { ChannelSwitch } from './ChannelSwitch';
import { CodeSection } from './CodeSection';
import { AutomaticRepliesNote } from './ConnectionNotes';
import { TelegramSteps } from './TelegramSteps';

export function ChannelDetails({ channel, provider }) {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { connectProvider, isConnecting } = useConnectProvider(provider);
  const { confirmDisconnection, isDisconnecting } = useDisconnectChannel(channel);
  const { statusKey, tone } = getChannelStatus(channel);
  const name = t(`providers.${channel.provider}.name`);
  const isWebsite = channel.kind === 'website';
  const hasError = channel.status === 'error';
  const isDisconnected = channel.status === 'disconnected';
  const awaitsChatAutomation =
    channel.provider === 'telegram' && (hasError || channel.status === 'connecting');

  return (
    <>
      <ChannelHero
        kind={channel.kind}
        title={splitDisplayName(channel.displayName).join('\n')}
        message={
          statusKey === 'connected' && !isWebsite && t(`providers.${channel.provider}.description`)
        }
      >
        <Pill label={t(`statuses.${statusKey}`)} tone={tone} />
      </ChannelHero>
      {hasError && (
        <Banner
          tone="danger"
          message={t(awaitsChatAutomation ? 'telegram.errorAdvice' : `errorAdvice.${statusKey}`, {
            name,
          })}
        />
      )}
      {(hasError || isDisconnected) && !awaitsChatAutomation && (
        <Button
          label={t('actions.reconnect')}
          isLoading={isConnecting}
          onPress={() => connectProvider(channel)}
        />
      )}
      {awaitsChatAutomation && <TelegramSteps isConfirmed />}
      {channel.embedSnippet && !isDisconnected && (
        <CodeSection
          title={t('website.snippet')}
          code={channel.embedSnippet}
          note={t('website.snippetNote')}
        />
      )}
      {channel.webhookUrl && !isDisconnected && (
        <>
          <CodeSection
            title={t('detail.webhookUrl')}
            code={channel.webhookUrl}
            note={t('detail.webhookUrlNote')}
          />
          <CodeSection
            title={t('detail.accountId')}
            code={channel.externalAccountId}
            note={t('detail.accountIdNote')}
          />
        </>
      )}
      {channel.status === 'connected' && (
        <RowGroup>
          <Row
            icon={BotIcon}
            title={t('detail.answerSwitch')}
            subtitle={t(channel.paused ? 'detail.pausedHint' : 'detail.answeringHint')}
            trailing={<ChannelSwitch channel={channel} />}
          />
          {isWebsite && (
            <Row
              icon={GlobeIcon}
              title={t('website.allowedDomain')}
              subtitle={channel.allowedDomain}
              onPress={() =>
                navigation.navigate('BubbleDomain', {
                  channelId: channel.id,
                  allowedDomain: channel.allowedDomain,
                })
              }
            />
          )}
        </RowGroup>
      )}
      {channel.status === 'connected' && <AutomaticRepliesNote provider={provider} />}
      {!isDisconnected && (
        <RowGroup>
          <Row
            icon={PlusIcon}
            title={t(isWebsite ? 'detail.addWebsite' : 'detail.addAccount')}
            trailing={isConnecting ? <Spinner /> : undefined}
            disabled={isConnecting}
            onPress={() => connectProvider()}
          />
          <Row
            icon={UnplugIcon}
            tone="danger"
            title={t('detail.disconnect')}
            trailing={isDisconnecting ? <Spinner /> : null}
            disabled={isDisconnecting}
            onPress={confirmDisconnection}
          />
        </RowGroup>
      )}
    </>
  );
}
