import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../api/fieldRules';
import { useCreateChannelMutation, useUpdateChannelMutation } from '../../api/generated/endpoints';
import { EditorScreen, TextField } from '../../components';
import { GlobeIcon } from '../../components/icons';
import { useDiscardPrompt, useFormSubmit } from '../../hooks';
import { ChannelHero } from './components/ChannelHero';
import { useShowConnectedChannel } from './hooks/useShowConnectedChannel';

/** Creates a website bubble or, with the `channelId` param, changes its allowed domain. */
export function BubbleDomainScreen({ route }) {
  const { t } = useTranslation('channels');
  const { channelId, allowedDomain = '' } = route.params ?? {};
  const showConnectedChannel = useShowConnectedChannel();
  const [createChannel] = useCreateChannelMutation();
  const [updateChannel] = useUpdateChannelMutation();
  const form = useForm({ defaultValues: { allowedDomain } });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardPrompt(isDirty && !isSubmitting);

  const submitForm = useFormSubmit(form, async (values) => {
    const request = channelId
      ? updateChannel({ channelId, body: values })
      : createChannel({ body: { kind: 'website', ...values } });
    showConnectedChannel(await request.unwrap());
  });

  return (
    <EditorScreen
      title={t('providers.website.name')}
      form={form}
      label={t(channelId ? 'common:actions.save' : 'website.create')}
      requiresChanges={Boolean(channelId)}
      onSubmit={submitForm}
    >
      <ChannelHero kind="website" message={t('providers.website.description')} />
      <TextField
        control={form.control}
        name="allowedDomain"
        rules={getFieldRules('createChannel', 'allowedDomain', {
          required: t('website.domainRequired'),
        })}
        label={t('website.domain')}
        hint={t('website.domainHint')}
        placeholder={t('website.domainPlaceholder')}
        icon={GlobeIcon}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </EditorScreen>
  );
}
