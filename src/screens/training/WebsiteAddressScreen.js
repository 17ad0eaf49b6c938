import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFieldRules } from '../../api/fieldRules';
import { useGetWebsiteCrawlQuery, useSetWebsiteCrawlMutation } from '../../api/generated/endpoints';
import { EditorScreen, Hero, TextField } from '../../components';
import { GlobeIcon } from '../../components/icons';
import { useRecordForm, useSaveAndClose } from '../../hooks';

export function WebsiteAddressScreen() {
  const { t } = useTranslation('training');
  const currentUrl = useGetWebsiteCrawlQuery().data?.url ?? '';
  const [setWebsite] = useSetWebsiteCrawlMutation();
  const form = useRecordForm({ url: currentUrl });
  const { submitForm } = useSaveAndClose(
    form,
    (body) => setWebsite({ body }),
    t('website.started'),
  );

  return (
    <EditorScreen form={form} label={t('website.submit')} onSubmit={submitForm}>
      <Hero
        icon={GlobeIcon}
        title={t('website.formTitle')}
        subtitle={t('website.formSubtitle')}
        style={styles.hero}
      />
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
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: 56 },
});
