import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListBotCharactersQuery } from '../../../api/generated/endpoints';
import { ErrorBanner, Section, Skeleton, Text, Touchable } from '../../../components';
import { playSelectionHaptic } from '../../../services/device/haptics';
import { colors, radii, spacing } from '../../../theme';
import { Bubble } from '../../chat/components/Bubble';
import { CHARACTERS } from '../characters';

function CharacterTile({ character: { key, icon: Icon }, isSelected, onSelect }) {
  const { t } = useTranslation('bot');
  const color = isSelected ? 'accent' : 'textSecondary';

  function handlePress() {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Icon size={24} color={colors[color]} />
      <Text variant="pill" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {t(`characters.${key}`)}
      </Text>
    </Touchable>
  );
}

/** Edits the form's `characterId`, and shows how the selected character replies. */
export function CharacterPicker({ control }) {
  const { t } = useTranslation('bot');
  const { data, error, refetch } = useListBotCharactersQuery();
  const {
    field: { value: selectedId, onChange },
  } = useController({ control, name: 'characterId' });
  const sampleReply = data?.items.find(({ id }) => id === selectedId).sampleReply;

  return (
    <Section title={t('settings.character')}>
      <View role="radiogroup" aria-label={t('settings.character')} style={styles.tiles}>
        {CHARACTERS.map((character) => (
          <CharacterTile
            key={character.id}
            character={character}
            isSelected={character.id === selectedId}
            onSelect={() => onChange(character.id)}
          />
        ))}
      </View>
      {data && (
        <Bubble author="bot" style={styles.sample}>
          <Text aria-label={t('settings.sampleReply', { text: sampleReply })} aria-live="polite">
            {sampleReply}
          </Text>
        </Bubble>
      )}
      {!data &&
        (error ? (
          <ErrorBanner error={error} onRetry={refetch} />
        ) : (
          <Skeleton height={64} radius={radii.bubble} />
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  sample: { alignSelf: 'stretch', maxWidth: '100%' },
});
