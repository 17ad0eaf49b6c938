import { screen } from '@testing-library/react-native';

import { business } from '../handlers/business';
import { shop } from '../handlers/orders';
import {
  advanceTime,
  createErrorResponse,
  failNextRequest,
  fillField,
  pressButton,
  pressDialogButton,
  recordRequests,
  renderScreen,
} from '../support';
import { emitEvent } from '../support/chat';
import { buildOrder, buildProduct } from '../support/commerceFactories';

function renderOrder(overrides) {
  shop.orders.push(buildOrder(overrides));
  return renderScreen('Order', { params: { orderId: 'order-1' } });
}

async function fillNewOrder() {
  shop.products.push(buildProduct());
  const { user } = await renderScreen('NewOrder');
  await fillField(user, 'Customer', 'Noor');
  await pressButton(user, 'Add item');
  await pressButton(user, /^Lemon tart/);
  return user;
}

test('a filter shows only the orders of its status', async () => {
  shop.orders.push(buildOrder(), buildOrder({ id: 'order-2', number: 1043, status: 'paid' }));
  const { user } = await renderScreen('Orders');

  await user.press(await screen.findByLabelText('Paid'));

  expect(await screen.findByText(/#1043/)).toBeOnTheScreen();
  expect(screen.queryByText(/#1042/)).not.toBeOnTheScreen();
});

test('a search shows only the matching orders', async () => {
  shop.orders.push(buildOrder(), buildOrder({ id: 'order-2', number: 1043 }));
  const { user } = await renderScreen('OrderSearch');

  await fillField(user, 'Customer or order number', '1043');
  await advanceTime(500);

  expect(await screen.findByText(/#1043/)).toBeOnTheScreen();
  expect(screen.queryByText(/#1042/)).not.toBeOnTheScreen();
});

test('a new receipt updates the tab badge', async () => {
  shop.orders.push(buildOrder());
  const { services } = await renderScreen('Orders');
  await screen.findByText('Awaiting payment 1');

  shop.orders[0].hasReceiptToCheck = true;
  await emitEvent(services, 'order.updated', shop.orders[0]);

  expect(await screen.findByLabelText('Orders, 1 receipt to check')).toBeOnTheScreen();
});

test('an order that is marked paid can be fulfilled next', async () => {
  const { user } = await renderOrder();

  await pressButton(user, 'Mark paid');
  await pressDialogButton(user, 'Yes, mark paid');

  expect(await screen.findByLabelText('Fulfil')).toBeOnTheScreen();
  expect(shop.orders[0].status).toBe('paid');
});

test('cancelling a paid order offers to restock', async () => {
  const { user } = await renderOrder({ status: 'paid' });

  await pressButton(user, 'Cancel order');
  await pressButton(user, 'Cancel and restock');

  await screen.findByText('Order cancelled');
  expect(shop.orders[0]).toMatchObject({ status: 'cancelled', restock: true });
});

test('a payment request without instructions leads to the payment settings', async () => {
  const refusal = createErrorResponse(409, 'payment_instructions_missing', 'Add instructions.');
  failNextRequest('patch', '/orders/:id', refusal);
  const { user } = await renderOrder({ status: 'draft' });

  await pressButton(user, 'Send payment request');
  await pressDialogButton(user, 'Send request');
  await screen.findByText('How do customers pay you?');
  await pressDialogButton(user, 'Add instructions');

  expect(await screen.findByLabelText('Payment instructions')).toBeOnTheScreen();
});

test('a failed spreadsheet row shows in the order', async () => {
  await renderOrder({ status: 'paid', sheetStatus: 'failed' });

  expect(await screen.findByText(/Couldn’t add the row/)).toBeOnTheScreen();
});

test('a manual order adds the delivery fee to its total', async () => {
  Object.assign(business, { deliveryEnabled: true, deliveryFee: '5.00' });
  const user = await fillNewOrder();

  await pressButton(user, 'One more Lemon tart');
  await user.press(screen.getByLabelText('Deliver it'));

  expect(screen.getByText('$61.00')).toBeOnTheScreen();
});

test('a typed quantity stops at the available stock', async () => {
  const user = await fillNewOrder();

  await fillField(user, 'Quantity of Lemon tart', '40');

  expect(screen.getByLabelText('Quantity of Lemon tart')).toHaveDisplayValue('5');
  expect(screen.getByText('5 × Lemon tart')).toBeOnTheScreen();
});

test('a retried manual order repeats its idempotency key', async () => {
  failNextRequest('post', '/orders');
  const requests = recordRequests('post', '/orders');
  const user = await fillNewOrder();

  await pressButton(user, 'Create order · $28.00');
  await pressButton(user, 'Retry');

  await screen.findByText('Order created');
  expect(requests[1].body).toEqual({
    clientId: requests[0].body.clientId,
    customerName: 'Noor',
    items: [{ productId: 'product-1', qty: 1 }],
    deliveryAddress: null,
    note: '',
    status: 'awaiting_payment',
  });
});

test('the delivery fee accepts a decimal comma', async () => {
  const { user } = await renderScreen('PaymentSettings');

  await user.press(await screen.findByLabelText('Offer delivery'));
  await fillField(user, 'Delivery fee (USD)', '4,50');
  await pressButton(user, 'Save');

  await screen.findByText('Saved');
  expect(business).toMatchObject({ deliveryEnabled: true, deliveryFee: '4.50' });
});
