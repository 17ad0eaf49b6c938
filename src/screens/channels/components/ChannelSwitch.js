import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useUpdateChannelMutation } from '../../../api/generated/endpoints';
import { Switch, useSnackbar } from '../../../components';
import { upsertCachedChannel } from '../channelCache';

/** Pauses or resumes the bot on one channel, optimistically. */
export function ChannelSwitch({ channel }) {
  const { t } = useTranslation('channels');
  const dispatch = useDispatch();
  const { showError } = useSnackbar();
  const [updateChannel] = useUpdateChannelMutation();
  const name = t(`providers.${channel.provider}.name`);

  async function setPaused(paused) {
    const patch = dispatch(upsertCachedChannel({ id: channel.id, paused }));
    const { error } = await updateChannel({ channelId: channel.id, body: { paused } });
    if (error) {
      patch.undo();
      showError(error, { onRetry: () => setPaused(paused) });
    }
  }

  return (
    <Switch
      label={t('actions.answerOn', { name, account: channel.displayName })}
      value={!channel.paused}
      onValueChange={(isAnswering) => setPaused(!isAnswering)}
    />
  );
}
