import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../api/fieldRules';
import { useGetCommentQuery, useSetCommentReplyMutation } from '../../api/generated/endpoints';
import {
  Banner,
  Card,
  ErrorState,
  FormFooter,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
  TextField,
} from '../../components';
import { useDateFormatter, useSaveAndClose } from '../../hooks';
import { radii, spacing } from '../../theme';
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
  const { isDirty } = form.formState;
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
    <ScrollScreen
      header={<ScreenHeader title={t(isEdit ? 'form.editTitle' : 'form.replyTitle')} />}
      footer={
        <FormFooter
          control={form.control}
          onSubmit={submitForm}
          label={isEdit ? editLabel : t('form.post')}
          disabled={isEdit && !isDirty && !comment.unsentText}
        />
      }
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
    </ScrollScreen>
  );
}

export function CommentReplyScreen({ route }) {
  const { commentId } = route.params;
  const { data: comment, error, refetch } = useGetCommentQuery({ commentId });

  if (comment) {
    return <CommentReplyForm comment={comment} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader />}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonGroup style={{ gap: spacing.lg }}>
          <Skeleton height={110} radius={radii.card} />
          <Skeleton height={140} radius={radii.field} />
        </SkeletonGroup>
      )}
    </ScrollScreen>
  );
}
