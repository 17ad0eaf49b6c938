import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, Hero } from '../../../components';
import { BotIcon } from '../../../components/icons';
import { spacing } from '../../../theme';

const SUGGESTION_KEYS = ['hours', 'delivery', 'prices', 'person'];

export function PreviewIntro({ onSend }) {
  const { t } = useTranslation('bot');
  const suggestions = SUGGESTION_KEYS.map((key) => t(`preview.suggestions.${key}`));

  return (
    <View style={styles.intro}>
      <Hero icon={BotIcon} title={t('preview.introTitle')} subtitle={t('preview.introMessage')} />
      <ChipGroup style={styles.suggestions}>
        {suggestions.map((text) => (
          <Chip key={text} label={text} onPress={() => onSend(text)} />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  suggestions: { justifyContent: 'center' },
});
