import { screen, waitFor } from '@testing-library/react-native';

import { alertStore, buildAlert } from '../handlers/alerts';
import {
  createErrorResponse,
  failNextRequest,
  fillField,
  pressButton,
  renderScreen,
} from '../support';
import { emitEvent, renderChat } from '../support/chat';
import { createFakeNotifications } from '../support/fakes/notifications';

describe('the feed', () => {
  test('an alert opens its target and is marked as seen', async () => {
    const target = { type: 'order', id: 'order-1', messageId: null };
    alertStore.alerts.push(buildAlert({ title: 'New order #1042', target }));
    const { user, navigation } = await renderScreen('Alerts');

    await pressButton(user, /^New order #1042/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Order',
      params: { orderId: 'order-1' },
    });
    await waitFor(() => expect(alertStore.alerts[0].seen).toBe(true));
  });

  test('Mark all as read excludes an alert that is not shown yet', async () => {
    alertStore.alerts.push(buildAlert({ createdAt: '2027-01-01T09:00:00Z' }));
    const { user } = await renderScreen('Alerts');
    await screen.findByText('I want a Refund');
    alertStore.alerts.unshift(buildAlert({ id: 'alert-2', createdAt: '2027-01-01T09:01:00Z' }));

    await pressButton(user, 'Mark all as read');

    await waitFor(() => expect(alertStore.alerts.map(({ seen }) => seen)).toEqual([false, true]));
  });

  test('a new alert updates the bell and the icon badge', async () => {
    const { services } = await renderScreen('Inbox');
    await waitFor(() => expect(services.notifications.setBadgeCount).toHaveBeenLastCalledWith(0));
    alertStore.alerts.push(buildAlert());

    await emitEvent(services, 'alert.new', {});

    expect(await screen.findByRole('button', { name: 'Alerts, 1 new' })).toBeOnTheScreen();
    expect(services.notifications.setBadgeCount).toHaveBeenLastCalledWith(1);
  });

  test("opening a chat marks only that chat's alerts as seen", async () => {
    alertStore.alerts.push(buildAlert(), buildAlert({ id: 'alert-2', conversationId: 'other' }));

    await renderChat();

    await waitFor(() => expect(alertStore.alerts.map(({ seen }) => seen)).toEqual([true, false]));
  });
});

describe('keywords', () => {
  const FIELD_LABEL = 'Alert me when a customer says';

  const renderKeywords = (services) =>
    renderScreen('Alerts', { params: { segment: 'keywords' }, services });

  async function addKeyword(user, word) {
    await fillField(user, FIELD_LABEL, word);
    await pressButton(user, 'Add keyword');
  }

  test('an added one moves from the field to the list', async () => {
    const { user } = await renderKeywords();

    await addKeyword(user, 'c++');

    expect(await screen.findByRole('button', { name: 'Remove c++' })).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  });

  test('adding one asks for the notification permission', async () => {
    const notifications = createFakeNotifications({ permission: 'askable' });
    const { user } = await renderKeywords({ notifications });

    await addKeyword(user, 'refund');

    await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
  });

  test('a refusal is shown and keeps the text', async () => {
    const message = 'You can have up to 200 keywords.';
    const refusal = createErrorResponse(409, 'keyword_limit_reached', message);
    failNextRequest('post', '/alert-keywords', refusal);
    const { user } = await renderKeywords();

    await addKeyword(user, 'wedding');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('wedding');
  });

  test('a removal can be undone', async () => {
    alertStore.keywords.push({ id: 'wedding', word: 'wedding' });
    const { user } = await renderKeywords();
    await pressButton(user, 'Remove wedding');
    await waitFor(() => expect(alertStore.keywords).toEqual([]));

    await pressButton(user, 'Undo');

    expect(await screen.findByRole('button', { name: 'Remove wedding' })).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  const findSwitch = () => screen.findByRole('switch', { name: 'Bookings' });

  test('a switch mutes its category', async () => {
    const { user } = await renderScreen('NotificationSettings');

    await user.press(await findSwitch());

    await waitFor(() => expect(alertStore.device.mutedCategories).toEqual(['bookings']));
  });

  test('a failed change is rolled back', async () => {
    const { user } = await renderScreen('NotificationSettings');
    await waitFor(() => expect(alertStore.device.pushToken).not.toBeNull());
    failNextRequest('patch', '/device');

    await user.press(await findSwitch());

    await screen.findByText(/Can’t reach Shopbell/);
    expect(await findSwitch()).toBeChecked();
  });
});
