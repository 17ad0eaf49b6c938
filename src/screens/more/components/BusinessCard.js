import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Pill, Skeleton, SkeletonGroup, Text } from '../../../components';
import { ClockIcon, CoinsIcon, LanguagesIcon, StoreIcon } from '../../../components/icons';
import { colors, radii, spacing } from '../../../theme';

const TILE_SIZE = 56;

function getOptionLabel(options, value) {
  return options.find((option) => option.value === value)?.label ?? value;
}

export function BusinessCard({ business, localeOptions, email, onAddName }) {
  const { t } = useTranslation('more');

  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.tile}>
          <StoreIcon size={TILE_SIZE / 2} color={colors.onAccent} />
        </View>
        <View style={styles.texts}>
          <Text variant="screenTitle" numberOfLines={2}>
            {business.name || t('unnamedBusiness')}
          </Text>
          <Text variant="secondary" color="textBody" numberOfLines={1}>
            {email}
          </Text>
        </View>
      </View>
      <View style={styles.pills}>
        <Pill
          icon={LanguagesIcon}
          label={getOptionLabel(localeOptions.languages, business.language)}
          style={styles.pill}
        />
        <Pill
          icon={ClockIcon}
          label={getOptionLabel(localeOptions.timeZones, business.timeZone)}
          style={styles.pill}
        />
        <Pill icon={CoinsIcon} label={business.currency} style={styles.pill} />
      </View>
      {!business.name && <Button isCompact label={t('addBusinessName')} onPress={onAddName} />}
    </Card>
  );
}

export function BusinessCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <View style={styles.identity}>
          <Skeleton width={TILE_SIZE} height={TILE_SIZE} radius={radii.field} />
          <View style={[styles.texts, styles.skeletonTexts]}>
            <Skeleton width="70%" height={18} />
            <Skeleton width="50%" height={11} />
          </View>
        </View>
        <Skeleton width="65%" height={26} radius={radii.round} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.field,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: { paddingHorizontal: 10, paddingVertical: 5, backgroundColor: colors.iconTile },
});
