import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFieldRules } from '../../../api/fieldRules';
import {
  Card,
  Chip,
  ErrorBanner,
  FormError,
  IconButton,
  Row,
  RowGroup,
  ScrollScreen,
  Section,
  SkeletonRows,
  Text,
  TextField,
  useSnackbar,
} from '../../../components';
import { HashIcon, PlusIcon, XIcon } from '../../../components/icons';
import { useDiscardPrompt, useFormSubmit } from '../../../hooks';
import { spacing } from '../../../theme';
import { normalizeSearchText } from '../../../utils/text';
import { useKeywords } from '../hooks/useKeywords';

const MAX_KEYWORD_COUNT = 200;

function KeywordChips({ keywords, onRemove }) {
  const { t } = useTranslation('alerts', { keyPrefix: 'keywords' });

  if (keywords.length === 0) {
    return (
      <RowGroup>
        <Row icon={HashIcon} title={t('emptyTitle')} subtitle={t('emptyMessage')} />
      </RowGroup>
    );
  }
  return (
    <Card style={[styles.chips, styles.card]}>
      {keywords.map((keyword) => (
        <Chip
          key={keyword.id}
          isSelected
          label={keyword.word}
          aria-label={t('remove', { word: keyword.word })}
          trailingIcon={XIcon}
          onPress={() => onRemove(keyword)}
        />
      ))}
    </Card>
  );
}

function KeywordSuggestions({ keywords, onAdd }) {
  const { t } = useTranslation('alerts', { keyPrefix: 'keywords' });
  const usedWords = new Set(keywords.map(({ word }) => normalizeSearchText(word)));
  const words = t('suggestions', { returnObjects: true }).filter((word) => !usedWords.has(word));

  if (words.length === 0 || keywords.length >= MAX_KEYWORD_COUNT) {
    return null;
  }
  return (
    <Section title={t('suggestionsTitle')}>
      <View style={styles.chips}>
        {words.map((word) => (
          <Chip
            key={word}
            label={word}
            aria-label={t('addSuggestion', { word })}
            icon={PlusIcon}
            onPress={() => onAdd(word)}
          />
        ))}
      </View>
    </Section>
  );
}

export function KeywordEditor({ header }) {
  const { t } = useTranslation('alerts', { keyPrefix: 'keywords' });
  const { showError } = useSnackbar();
  const { keywords, error, refetch, addKeyword, removeKeyword } = useKeywords();
  const form = useForm({ defaultValues: { word: '' } });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardPrompt(isDirty);

  const submitForm = useFormSubmit(form, async ({ word }) => {
    await addKeyword(word);
    // The owner may already be typing the next keyword.
    if (form.getValues('word') === word) {
      form.resetField('word');
    }
  });

  return (
    <ScrollScreen header={header} onRefresh={refetch}>
      <TextField
        control={form.control}
        name="word"
        rules={getFieldRules('createAlertKeyword', 'word', { required: t('required') })}
        label={t('label')}
        hint={t('hint')}
        placeholder={t('placeholder')}
        icon={HashIcon}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            variant="plain"
            icon={PlusIcon}
            color="accent"
            label={t('add')}
            disabled={isSubmitting}
            onPress={submitForm}
          />
        }
      />
      <FormError control={form.control} onRetry={submitForm} />
      <Section
        title={t('listTitle')}
        action={
          keywords?.length > 0 && (
            <Text variant="secondary" color="textSecondary">
              {t('usage', { count: keywords.length, limit: MAX_KEYWORD_COUNT })}
            </Text>
          )
        }
      >
        {keywords && <KeywordChips keywords={keywords} onRemove={removeKeyword} />}
        {!keywords && error && <ErrorBanner error={error} onRetry={refetch} />}
        {!keywords && !error && <SkeletonRows rowCount={1} />}
      </Section>
      {keywords && (
        <KeywordSuggestions
          keywords={keywords}
          onAdd={(word) => addKeyword(word).catch(showError)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  card: { paddingVertical: spacing.md },
});
