import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFieldConstraints, getFieldRules } from '../../../api/fieldRules';
import {
  Chip,
  ChipRow,
  IconTile,
  listChannelKindOptions,
  SelectField,
  TextField,
} from '../../../components';
import { MessagesSquareIcon } from '../../../components/icons';
import { spacing } from '../../../theme';

const SUGGESTION_KEYS = ['hours', 'delivery', 'address', 'payment', 'returns'];

function TitleSuggestions({ form }) {
  const { t } = useTranslation('training');
  const currentTitle = useWatch({ control: form.control, name: 'title' });
  const titles = SUGGESTION_KEYS.map((key) => t(`item.suggestions.${key}`));

  function selectTitle(title) {
    form.setValue('title', title, { shouldDirty: true, shouldValidate: true });
    form.setFocus('body');
  }

  if (currentTitle !== '') {
    return null;
  }
  return (
    <ChipRow style={styles.suggestions}>
      {titles.map((title) => (
        <Chip key={title} label={title} onPress={() => selectTitle(title)} />
      ))}
    </ChipRow>
  );
}

export function KnowledgeItemFields({ form }) {
  const { t } = useTranslation('training');
  const scopeOptions = [
    {
      value: null,
      label: t('item.allChannels'),
      leading: <IconTile icon={MessagesSquareIcon} size={32} />,
    },
    ...listChannelKindOptions(t).map((option) => ({
      ...option,
      label: t('item.onlyChannel', { channel: option.label }),
    })),
  ];

  return (
    <>
      <TextField
        control={form.control}
        name="title"
        rules={getFieldRules('createKnowledgeItem', 'title', { required: t('item.topicRequired') })}
        label={t('item.topic')}
        placeholder={t('item.topicPlaceholder')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TitleSuggestions form={form} />
      <TextField
        multiline
        control={form.control}
        name="body"
        rules={getFieldRules('createKnowledgeItem', 'body', { required: t('item.bodyRequired') })}
        characterLimit={getFieldConstraints('createKnowledgeItem', 'body').maxLength}
        label={t('item.body')}
        placeholder={t('item.bodyPlaceholder')}
        style={styles.body}
      />
      <SelectField
        control={form.control}
        name="channelKind"
        label={t('item.scope')}
        hint={t('item.scopeHint')}
        options={scopeOptions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
  body: { minHeight: 154 },
});
