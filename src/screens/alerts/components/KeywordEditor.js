import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../../api/fieldRules';
import {
  Chip,
  ChipGroup,
  ErrorBanner,
  FormError,
  Row,
  RowGroup,
  ScrollScreen,
  Section,
  SkeletonRows,
  TagEditor,
  Text,
  useSnackbar,
} from '../../../components';
import { HashIcon, PlusIcon } from '../../../components/icons';
import { useDiscardPrompt, useFormSubmit } from '../../../hooks';
import { normalizeSearchText } from '../../../utils/text';
import { useKeywords } from '../hooks/useKeywords';

const MAX_KEYWORD_COUNT = 200;

function KeywordUsage({ count }) {
  const { t } = useTranslation('alerts', { keyPrefix: 'keywords' });

  if (count === 0) {
    return (
      <RowGroup>
        <Row icon={HashIcon} title={t('emptyTitle')} subtitle={t('emptyMessage')} />
      </RowGroup>
    );
  }
  return (
    <Text variant="secondary" color="textSecondary">
      {t('usage', { count, limit: MAX_KEYWORD_COUNT })}
    </Text>
  );
}

function KeywordSuggestions({ keywords, onAdd }) {
  const { t } = useTranslation('alerts', { keyPrefix: 'keywords' });
  const usedWords = new Set(keywords.map(({ word }) => normalizeSearchText(word)));
  const words = t('suggestions', { returnObjects: true }).filter(
    (word) => !usedWords.has(normalizeSearchText(word)),
  );

  if (words.length === 0 || keywords.length >= MAX_KEYWORD_COUNT) {
    return null;
  }
  return (
    <Section title={t('suggestionsTitle')}>
      <ChipGroup>
        {words.map((word) => (
          <Chip
            key={word}
            label={word}
            aria-label={t('addSuggestion', { word })}
            icon={PlusIcon}
            onPress={() => onAdd(word)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

export function KeywordEditor({ header }) {
  const { t } = useTranslation('alerts', { keyPrefix: 'keywords' });
  const { showError } = useSnackbar();
  const { keywords, error, refetch, addKeyword, removeKeyword } = useKeywords();
  const form = useForm({ defaultValues: { word: '' } });
  useDiscardPrompt(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async ({ word }) => {
    await addKeyword(word);
    // The owner may already be typing the next keyword.
    if (form.getValues('word') === word) {
      form.resetField('word');
    }
  });

  return (
    <ScrollScreen header={header} onRefresh={refetch}>
      <FormError control={form.control} onRetry={submitForm} />
      <TagEditor
        control={form.control}
        name="word"
        rules={getFieldRules('createAlertKeyword', 'word', { required: t('required') })}
        label={t('label')}
        hint={t('hint')}
        placeholder={t('placeholder')}
        icon={HashIcon}
        tags={keywords?.map(({ word }) => word) ?? []}
        onAdd={submitForm}
        onRemove={removeKeyword}
      />
      {!keywords && error && <ErrorBanner error={error} onRetry={refetch} />}
      {!keywords && !error && <SkeletonRows rowCount={1} />}
      {keywords && <KeywordUsage count={keywords.length} />}
      {keywords && (
        <KeywordSuggestions
          keywords={keywords}
          onAdd={(word) => addKeyword(word).catch(showError)}
        />
      )}
    </ScrollScreen>
  );
}
