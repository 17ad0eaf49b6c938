import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../../api/fieldRules';
import { SelectField, TextField } from '../../../components';
import { ClockIcon, CoinsIcon, LanguagesIcon, StoreIcon } from '../../../components/icons';

export function BusinessFields({ control, localeOptions }) {
  const { t } = useTranslation('business');

  return (
    <>
      <TextField
        control={control}
        name="name"
        rules={getFieldRules('updateBusiness', 'name', { required: t('name.required') })}
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        icon={StoreIcon}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
      />
      <SelectField
        control={control}
        name="language"
        label={t('language.label')}
        hint={t('language.hint')}
        icon={LanguagesIcon}
        options={localeOptions.languages}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('timeZone.label')}
        icon={ClockIcon}
        options={localeOptions.timeZones}
      />
      <SelectField
        control={control}
        name="currency"
        label={t('currency.label')}
        icon={CoinsIcon}
        options={localeOptions.currencies}
      />
    </>
  );
}
