import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldConstraints } from '../../../api/fieldRules';
import { TagEditor } from '../../../components';
import { TagsIcon } from '../../../components/icons';
import { countCharacters } from '../../../utils/text';
import { mergeTags } from '../mergeTags';

const MAX_TAG_LENGTH = 50;

/** Edits the form's `tags`. The text that is typed but not yet added is in `pendingTags`. */
export function TagsField({ form }) {
  const { t } = useTranslation('training');
  const {
    field: { value: tags, onChange: setTags },
  } = useController({ control: form.control, name: 'tags' });

  function validateTags(text, values) {
    const { maxItems } = getFieldConstraints('updateAsset', 'tags');
    const mergedTags = mergeTags(values.tags, text);
    if (mergedTags.some((tag) => countCharacters(tag) > MAX_TAG_LENGTH)) {
      return t('asset.keywordTooLong', { limit: MAX_TAG_LENGTH });
    }
    return mergedTags.length <= maxItems || t('asset.tooManyKeywords', { limit: maxItems });
  }

  async function addPendingTags() {
    if (await form.trigger('pendingTags')) {
      setTags(mergeTags(tags, form.getValues('pendingTags')));
      form.setValue('pendingTags', '', { shouldDirty: true });
    }
  }

  return (
    <TagEditor
      control={form.control}
      name="pendingTags"
      rules={{ validate: validateTags }}
      label={t('asset.keywords')}
      hint={t('asset.keywordsHint')}
      placeholder={t('asset.keywordsPlaceholder')}
      icon={TagsIcon}
      tags={tags}
      onAdd={addPendingTags}
      onRemove={(tag) => setTags(tags.filter((otherTag) => otherTag !== tag))}
    />
  );
}
