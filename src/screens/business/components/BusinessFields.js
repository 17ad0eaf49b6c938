import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFieldRules } from '../../../api/fieldRules';
import { SelectField, Skeleton, SkeletonGroup, TextField } from '../../../components';
import { ClockIcon, CoinsIcon, LanguagesIcon, StoreIcon } from '../../../components/icons';
import { radii, sizes, spacing } from '../../../theme';

const SKELETON_LABEL_WIDTHS = [110, 72, 76, 66];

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

export function BusinessFieldsSkeleton() {
  return (
    <SkeletonGroup style={styles.fields}>
      {SKELETON_LABEL_WIDTHS.map((labelWidth) => (
        <View key={labelWidth} style={styles.field}>
          <Skeleton width={labelWidth} />
          <Skeleton height={sizes.field} radius={radii.field} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  field: { gap: spacing.sm, paddingTop: spacing.xs },
});
