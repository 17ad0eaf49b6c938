import { screen } from '@testing-library/react-native';

import { buildUnansweredQuestion, unansweredQuestions } from '../handlers/bot';
import {
  failNextRequest,
  fillField,
  pressButton,
  pressDialogButton,
  recordRequests,
  renderScreen,
} from '../support';

const renderAnswerForm = () => renderScreen('AnswerQuestion', { params: { groupId: 'group-1' } });

async function dismissQuestion() {
  const { user } = await renderScreen('UnansweredQuestions');
  await pressButton(user, 'Dismiss: Is there parking?');
  await pressDialogButton(user, 'Dismiss');
}

beforeEach(() => {
  unansweredQuestions.push(buildUnansweredQuestion());
});

test('a saved answer removes its question from the list', async () => {
  const requests = recordRequests('post', '/bot/unanswered-questions/group-1/answer');
  const { user } = await renderScreen('UnansweredQuestions');

  await pressButton(user, 'Answer: Is there parking?');
  await fillField(user, 'Your answer', 'Yes, behind the shop.');
  await pressButton(user, 'Save answer');

  expect(await screen.findByText('Nothing left to answer')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ answer: 'Yes, behind the shop.' });
});

test('a blank answer is refused', async () => {
  const { user } = await renderAnswerForm();

  await pressButton(user, 'Save answer');

  expect(await screen.findByText('Write the answer that customers should get.')).toBeOnTheScreen();
});

test("the form names a question's language if it is not the business's", async () => {
  unansweredQuestions[0].language = 'es';

  await renderAnswerForm();

  expect(await screen.findByText(/answer in Spanish/)).toBeOnTheScreen();
});

test('Dismiss deletes the question after a confirmation', async () => {
  await dismissQuestion();

  expect(await screen.findByText('Question dismissed')).toBeOnTheScreen();
  expect(unansweredQuestions).toEqual([]);
});

test('a question returns to the list if its dismissal fails', async () => {
  failNextRequest('delete', '/bot/unanswered-questions/group-1');

  await dismissQuestion();
  await screen.findByText(/Can’t reach Shopbell/);

  expect(await screen.findByText('Is there parking?')).toBeOnTheScreen();
});

test('an example opens its chat at the question', async () => {
  const { user, navigation } = await renderScreen('UnansweredQuestions');

  await pressButton(user, 'Open the chat with Maya Singh');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { conversationId: 'conversation-1', messageId: 'message-1' },
  });
});
