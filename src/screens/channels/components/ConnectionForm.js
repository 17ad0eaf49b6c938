import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter, ScrollScreen } from '../../../components';
import { useDiscardPrompt, useFormSubmit } from '../../../hooks';
import { useStartConnection } from '../hooks/useStartConnection';
import { ChannelHero } from './ChannelHero';
import { ConnectionField } from './ConnectionField';
import { AutomaticRepliesNote, ConnectionNotes } from './ConnectionNotes';
import { TelegramSteps } from './TelegramSteps';

/** Returns the key of the submit button's label under `channels:connect`. */
function getSubmitAction(provider) {
  if (provider.authorizesInProviderApp) {
    return 'openApp';
  }
  return provider.connectionFields.some((field) => field.isSecret) ? 'verify' : 'continueTo';
}

export function ConnectionForm({ header, provider }) {
  const { t } = useTranslation('channels');
  const startConnection = useStartConnection();
  const { provider: providerId, connectionFields } = provider;
  const mapFields = (getValue) =>
    Object.fromEntries(connectionFields.map(({ name }) => [name, getValue(name)]));
  const form = useForm({ defaultValues: { fields: mapFields(() => '') } });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  // A connection that succeeds closes this screen, during the submission or after the redirect.
  useDiscardPrompt(isDirty && !isSubmitting && !isSubmitSuccessful);
  const submitAction = getSubmitAction(provider);

  const submitForm = useFormSubmit(form, ({ fields }) =>
    startConnection(
      provider,
      mapFields((name) => fields[name].trim()),
    ),
  );

  return (
    <ScrollScreen
      header={header}
      footer={
        <FormFooter
          control={form.control}
          label={t(`connect.${submitAction}`, { name: t(`providers.${providerId}.name`) })}
          onSubmit={submitForm}
        />
      }
    >
      <ChannelHero kind={provider.kind} message={t(`providers.${providerId}.description`)} />
      <ConnectionNotes provider={provider} />
      <AutomaticRepliesNote provider={provider} />
      {providerId === 'telegram' && <TelegramSteps />}
      {connectionFields.map((field, index) => (
        <ConnectionField
          key={field.name}
          form={form}
          field={field}
          nextField={connectionFields[index + 1]}
          onSubmit={submitForm}
        />
      ))}
    </ScrollScreen>
  );
}
