import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../api/fieldRules';
import { useGetWebsiteCrawlQuery, useSetWebsiteCrawlMutation } from '../../api/generated/endpoints';
import { FormFooter, Hero, ScreenHeader, ScrollScreen, TextField } from '../../components';
import { GlobeIcon } from '../../components/icons';
import { useSaveAndClose } from '../../hooks';

export function WebsiteAddressScreen() {
  const { t } = useTranslation('training');
  const currentUrl = useGetWebsiteCrawlQuery().data?.url ?? '';
  const [setWebsite] = useSetWebsiteCrawlMutation();
  const form = useForm({
    values: { url: currentUrl },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { submitForm } = useSaveAndClose(
    form,
    (body) => setWebsite({ body }),
    t('website.started'),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={
        <FormFooter control={form.control} label={t('website.submit')} onSubmit={submitForm} />
      }
    >
      <Hero icon={GlobeIcon} title={t('website.formTitle')} subtitle={t('website.formSubtitle')} />
      <TextField
        control={form.control}
        name="url"
        rules={getFieldRules('setWebsiteCrawl', 'url', { required: t('website.addressRequired') })}
        label={t('website.address')}
        hint={t(currentUrl ? 'website.replaceHint' : 'website.addressHint')}
        placeholder={t('website.addressPlaceholder')}
        icon={GlobeIcon}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
