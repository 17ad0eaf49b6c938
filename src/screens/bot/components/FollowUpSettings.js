import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldConstraints, getFieldRules } from '../../../api/fieldRules';
import { useGetFollowUpOptionsQuery } from '../../../api/generated/endpoints';
import { Banner, TextField } from '../../../components';
import { formatMinutes } from '../../../utils/durations';
import { formatList, getChannelName } from '../../../utils/labels';
import { DurationField } from './DurationRow';

// 1,380 minutes, 23 hours, is the longest choice inside a 24-hour messaging window.
const PRESET_MINUTES = [30, 60, 120, 240, 720, 1380, 2880, 4320, 10080];

export function FollowUpDelayRow({ control }) {
  const { t } = useTranslation('bot');

  return (
    <DurationField
      control={control}
      name="followUpMinutes"
      title={t('followUp.delay')}
      choices={[...PRESET_MINUTES, { value: null, label: t('followUp.off') }]}
    />
  );
}

function WindowWarning({ channels, delayMinutes }) {
  const { t } = useTranslation('bot');
  const closedChannels = channels.filter(
    ({ allowsFollowUps, windowMinutes }) =>
      allowsFollowUps && windowMinutes !== null && delayMinutes >= windowMinutes,
  );

  if (closedChannels.length === 0) {
    return null;
  }
  const names = new Set(closedChannels.map(({ channel }) => getChannelName(channel)));
  const shortestWindow = Math.min(...closedChannels.map(({ windowMinutes }) => windowMinutes));
  return (
    <Banner
      tone="warning"
      message={t('followUp.windowWarning', {
        channels: formatList([...names]),
        delay: formatMinutes(delayMinutes),
        window: formatMinutes(shortestWindow),
      })}
    />
  );
}

/** The form's `followUpText`, and the channels on which `followUpMinutes` is too long. */
export function FollowUpMessageField({ control }) {
  const { t } = useTranslation('bot');
  const { data: options } = useGetFollowUpOptionsQuery();
  const delayMinutes = useWatch({ control, name: 'followUpMinutes' });
  const { errors } = useFormState({ control, name: 'followUpText' });

  // An invalid text blocks Save, so it stays visible after follow-ups are turned off.
  if (delayMinutes === null && !errors.followUpText) {
    return null;
  }
  return (
    <>
      {options && <WindowWarning channels={options.channels} delayMinutes={delayMinutes} />}
      <TextField
        multiline
        control={control}
        name="followUpText"
        rules={getFieldRules('updateBusiness', 'followUpText')}
        characterLimit={getFieldConstraints('updateBusiness', 'followUpText').maxLength}
        label={t('followUp.message')}
        placeholder={options?.defaultText}
        hint={t(options?.translatesCustomText ? 'followUp.hintTranslated' : 'followUp.hint')}
      />
    </>
  );
}
