import { screen, waitFor } from '@testing-library/react-native';

import { comments } from '../handlers/comments';
import {
  createErrorResponse,
  failNextRequest,
  fillField,
  pressButton,
  pressDialogButton,
  renderScreen,
} from '../support';
import { emitEvent } from '../support/chat';
import { buildComment } from '../support/chatFactories';

const FLAGGED = { status: 'unanswered', replyText: '', attentionReason: 'complaint' };

function renderComments(...commentOverrides) {
  comments.push(...commentOverrides.map((overrides) => buildComment(overrides)));
  return renderScreen('Inbox', { params: { segment: 'comments' } });
}

test('the segment counts flagged comments and opens them', async () => {
  comments.push(buildComment(FLAGGED));
  const { user } = await renderScreen('Inbox');

  await user.press(await screen.findByRole('tab', { name: 'Comments 1' }));

  expect(await screen.findByText('This looks like a complaint')).toBeOnTheScreen();
});

test('a new comment replaces the empty state', async () => {
  const { services } = await renderComments();
  await screen.findByText('No comments yet');

  await emitEvent(services, 'comment.updated', buildComment());

  expect(await screen.findByText('A lemon tart is $28.00.')).toBeOnTheScreen();
});

test('the post filter lists only that post’s comments', async () => {
  const post = { postId: 'post-2', caption: 'Carrot cake' };
  const { user } = await renderComments({}, { id: 'comment-2', commentText: 'Any nuts?', post });

  await pressButton(user, 'Post');
  await user.press(await screen.findByRole('radio', { name: /^Carrot cake/ }));

  expect(await screen.findByText('Any nuts?')).toBeOnTheScreen();
  expect(screen.queryByText('How much is one?')).toBeNull();
});

test('a deleted comment says so and cannot be answered', async () => {
  await renderComments({ status: 'unanswered', commentText: '', skipReason: 'deleted' });

  expect(await screen.findByText('This comment was deleted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});

test('the owner answers a flagged comment', async () => {
  const { user } = await renderComments(FLAGGED);

  await pressButton(user, 'Reply');
  await fillField(user, 'Your reply', 'Sorry! We have messaged you.');
  await pressButton(user, 'Post reply');

  expect(await screen.findByText('Posting…')).toBeOnTheScreen();
  expect(comments[0].unsentText).toBe('Sorry! We have messaged you.');
});

test('Done clears a flag', async () => {
  const { user } = await renderComments(FLAGGED);

  await pressButton(user, 'Done');

  expect(screen.queryByText('This looks like a complaint')).toBeNull();
  await waitFor(() => expect(comments[0].needsAttention).toBe(false));
});

test('a reply over the network’s limit is not sent', async () => {
  const { user } = await renderComments({ replyRules: { textLimit: 30 } });

  await pressButton(user, 'Edit');
  await fillField(user, 'Your reply', 'a'.repeat(31));
  await pressButton(user, 'Save');

  expect(await screen.findByText('Use at most 30 characters.')).toBeOnTheScreen();
  expect(comments[0].status).toBe('sent');
});

test('editing says first that the network will delete and repost', async () => {
  const { user } = await renderComments({ replyRules: { canEditReply: false } });

  await pressButton(user, 'Edit');

  expect(await screen.findByText(/^Instagram can’t edit a reply/)).toBeOnTheScreen();
  expect(screen.getByText('Delete and repost')).toBeOnTheScreen();
});

test('Hide deletes the reply after a confirmation', async () => {
  const { user } = await renderComments({});

  await pressButton(user, 'Hide');
  await pressDialogButton(user, 'Delete');

  expect(await screen.findByText('Deleted from the post')).toBeOnTheScreen();
});

test('a refused Hide restores the reply and shows the reason', async () => {
  const { user } = await renderComments({});
  const refusal = createErrorResponse(409, 'channel_unavailable', 'Reconnect this channel first.');
  failNextRequest('post', '/comments/:id/hide', refusal);

  await pressButton(user, 'Hide');
  await pressDialogButton(user, 'Delete');

  expect(await screen.findByText('Reconnect this channel first.')).toBeOnTheScreen();
  expect(screen.getByText('Bot replied')).toBeOnTheScreen();
});

test('Retry posts a failed reply again', async () => {
  const { user } = await renderComments({
    status: 'failed',
    unsentText: 'Thank you!',
    failureReason: 'outcome_unknown',
  });
  await screen.findByText(/Check the post before you retry/);

  await pressButton(user, 'Retry');

  await waitFor(() =>
    expect(comments[0]).toMatchObject({ status: 'pending', unsentText: 'Thank you!' }),
  );
});
