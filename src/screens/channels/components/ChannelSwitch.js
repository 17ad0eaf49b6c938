import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated/endpoints';
import { Switch } from '../../../components';
import { useOptimisticMutation } from '../../../hooks';
import { upsertCachedChannel } from '../channelCache';

/** Pauses or resumes the bot on one channel, optimistically. */
export function ChannelSwitch({ channel }) {
  const { t } = useTranslation('channels');
  const updateChannel = useOptimisticMutation(api.endpoints.updateChannel);
  const name = t(`providers.${channel.provider}.name`);

  function setPaused(paused) {
    const cacheUpdate = upsertCachedChannel({ id: channel.id, paused });
    updateChannel({ channelId: channel.id, body: { paused } }, { cacheUpdate });
  }

  return (
    <Switch
      label={t('actions.answerOn', { name, account: channel.displayName })}
      value={!channel.paused}
      onValueChange={(isAnswering) => setPaused(!isAnswering)}
    />
  );
}
