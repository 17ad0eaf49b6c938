import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components';
import {
  CircleQuestionMarkIcon,
  GraduationCapIcon,
  PlugIcon,
  SlidersHorizontalIcon,
  WalletIcon,
} from '../../../components/icons';
import { formatMinutes } from '../../../utils/durations';
import { summarizePaymentSettings } from '../../payments/labels';
import { CHARACTERS } from '../characters';

function summarizeTraining(t, { pageCount, entryCount, fileCount }) {
  const counts = Object.entries({ pages: pageCount, entries: entryCount, files: fileCount })
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`training:counts.${name}`, { count }));
  return counts.length > 0
    ? { subtitle: counts.join(' · ') }
    : { subtitle: t('rows.untrained'), subtitleTone: 'warning' };
}

function summarizeChannels(t, channels) {
  const filterByStatus = (status) => channels.filter((channel) => channel.status === status);
  const getName = (channel) => t(`channels:providers.${channel.provider}.name`);

  const failedChannels = filterByStatus('error');
  if (failedChannels.length > 0) {
    const values = { count: failedChannels.length, name: getName(failedChannels[0]) };
    return { subtitle: t('rows.channelError', values), subtitleTone: 'danger' };
  }
  const [connectingChannel] = filterByStatus('connecting');
  if (connectingChannel) {
    return {
      subtitle: t('rows.channelConnecting', { name: getName(connectingChannel) }),
      subtitleTone: 'warning',
    };
  }
  const connectedChannels = filterByStatus('connected');
  if (connectedChannels.length === 0) {
    return { subtitle: t('rows.noChannels'), subtitleTone: 'warning' };
  }
  const pausedCount = connectedChannels.filter((channel) => channel.paused).length;
  const key = pausedCount > 0 ? 'rows.channelsPaused' : 'rows.channelsConnected';
  return { subtitle: t(key, { count: connectedChannels.length, pausedCount }) };
}

function summarizeSettings(t, { characterId, followUpMinutes, takeoverMinutes }) {
  const { key } = CHARACTERS.find(({ id }) => id === characterId);
  const character = t(`characters.${key}`);
  if (followUpMinutes !== null) {
    const duration = formatMinutes(followUpMinutes);
    return { subtitle: t('rows.settingsWithFollowUp', { character, duration }) };
  }
  const values = { character, duration: formatMinutes(takeoverMinutes) };
  return {
    subtitle: t(takeoverMinutes > 0 ? 'rows.settings' : 'rows.settingsWithoutTimeout', values),
  };
}

/** Each prop is undefined until it has loaded. The rows work without their subtitles. */
export function BotRows({ status, channels, business }) {
  const { t } = useTranslation('bot');
  const navigation = useNavigation();
  const count = status?.unansweredCount;

  return (
    <>
      <RowGroup>
        <Row
          icon={CircleQuestionMarkIcon}
          title={status ? t('rows.unanswered', { count }) : t('unanswered.title')}
          subtitle={status && t('rows.unansweredHint', { count })}
          onPress={() => navigation.navigate('UnansweredQuestions')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={GraduationCapIcon}
          title={t('training:title')}
          onPress={() => navigation.navigate('Training')}
          {...(status && summarizeTraining(t, status))}
        />
        <Row
          icon={PlugIcon}
          title={t('channels:title')}
          onPress={() => navigation.navigate('Channels')}
          {...(channels && summarizeChannels(t, channels))}
        />
        <Row
          icon={SlidersHorizontalIcon}
          title={t('settings.title')}
          onPress={() => navigation.navigate('BotSettings')}
          {...(business && summarizeSettings(t, business))}
        />
        <Row
          icon={WalletIcon}
          title={t('payments:settings.title')}
          onPress={() => navigation.navigate('PaymentSettings')}
          {...(business && summarizePaymentSettings(business))}
        />
      </RowGroup>
    </>
  );
}
