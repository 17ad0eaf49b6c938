import { screen } from '@testing-library/react-native';

import { buildPreview } from '../../src/screens/inbox/conversationPreview';
import { shop } from '../handlers/orders';
import { createErrorResponse, failNextRequest, pressButton, pressDialogButton } from '../support';
import { renderChat } from '../support/chat';
import { buildConversation, buildMediaMessage } from '../support/chatFactories';
import { buildPayment, buildReceipt } from '../support/commerceFactories';

function renderReceipt(overrides) {
  const receipt = buildReceipt(overrides);
  shop.receipts.push(receipt);
  return renderChat({ messages: [buildMediaMessage('image', { receipt })] });
}

test.each([
  ['Approve', 'Yes, approve', 'Approved'],
  ['Reject', 'Reject receipt', 'Rejected'],
])('%s replaces the buttons with the decision', async (label, confirmLabel, expectedText) => {
  const { user } = await renderReceipt();

  await pressButton(user, label);
  await pressDialogButton(user, confirmLabel);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Approve')).not.toBeOnTheScreen();
});

test('a refused approval shows the reason and leaves the receipt pending', async () => {
  failNextRequest('patch', '/receipts/:id', createErrorResponse(409, 'sold_out', 'It’s sold out.'));
  const { user } = await renderReceipt();

  await pressButton(user, 'Approve');
  await pressDialogButton(user, 'Yes, approve');

  expect(await screen.findByText('It’s sold out.')).toBeOnTheScreen();
  expect(screen.getByText('Check that $56.00 reached you.')).toBeOnTheScreen();
});

test.each([
  ['reused', { reusedFrom: buildPayment({ label: '#1007' }) }, /already sent for order #1007/],
  ['late', { payment: { status: 'cancelled' } }, /This order was cancelled/],
])('a %s receipt has a warning', async (_kind, overrides, expectedWarning) => {
  await renderReceipt(overrides);

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});

test('the Inbox preview of a receipt has its amount', () => {
  const conversation = buildConversation({ receiptToCheck: { amount: '61.00', currency: 'USD' } });

  expect(buildPreview(conversation, { draft: '' })).toMatchObject({
    label: 'Receipt to check',
    text: '$61.00',
  });
});
