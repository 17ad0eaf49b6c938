import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../api/fieldRules';
import { useGetCommentQuery, useSetCommentReplyMutation } from '../../api/generated/endpoints';
import { Banner, Card, EditorScreen, RecordLoader, TextField } from '../../components';
import { useDateFormatter, useSaveAndClose } from '../../hooks';
import { countCharacters } from '../../utils/text';
import { CommentContent } from './components/CommentContent';
import { getNetworkName } from './labels';

function CommentReplyForm({ comment }) {
  const { t } = useTranslation('comments');
  const { formatListTime } = useDateFormatter();
  const [setCommentReply] = useSetCommentReplyMutation();
  const { textLimit, canEditReply } = comment.replyRules;
  const isEdit = comment.status === 'sent';
  const editLabel = t(canEditReply ? 'common:actions.save' : 'form.repost');
  const form = useForm({
    defaultValues: { text: comment.unsentText ?? (isEdit ? comment.replyText : '') },
  });
  const rules = getFieldRules('setCommentReply', 'text', {
    required: t('form.required'),
    validate: {
      channelLimit: (text) =>
        countCharacters(text) <= textLimit || t('common:form.tooLong', { count: textLimit }),
    },
  });

  const { submitForm } = useSaveAndClose(
    form,
    (values) => setCommentReply({ commentId: comment.id, body: values }),
    t('form.submitted'),
  );

  return (
    <EditorScreen
      title={t(isEdit ? 'form.editTitle' : 'form.replyTitle')}
      form={form}
      label={isEdit ? editLabel : t('form.post')}
      requiresChanges={isEdit && !comment.unsentText}
      onSubmit={submitForm}
    >
      <Card>
        <CommentContent comment={comment} timeLabel={formatListTime(comment.commentedAt)} />
      </Card>
      {isEdit && !canEditReply && (
        <Banner
          tone="warning"
          message={t('form.repostNotice', { network: getNetworkName(comment.channel) })}
        />
      )}
      <TextField
        control={form.control}
        name="text"
        rules={rules}
        label={t('form.label')}
        hint={t('form.hint')}
        multiline
        autoFocus={!isEdit}
        characterLimit={textLimit}
      />
    </EditorScreen>
  );
}

export function CommentReplyScreen({ route }) {
  const { t } = useTranslation('comments');
  const query = useGetCommentQuery({ commentId: route.params.commentId });

  return (
    <RecordLoader title={t('form.replyTitle')} query={query} fieldHeights={[110, 140]}>
      {(comment) => <CommentReplyForm comment={comment} />}
    </RecordLoader>
  );
}
