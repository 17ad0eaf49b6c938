import { act, screen, waitFor, within } from '@testing-library/react-native';

import { stackRoutes } from '../../src/navigation/routes';
import { openAlertTarget } from '../../src/screens/alerts/openAlertTarget';
import { components } from '../../server/openapi.json';
import { alertStore } from '../handlers/alerts';
import { inbox } from '../handlers/inbox';
import { advanceTime, failNextRequest, pressButton, renderApp, renderScreen } from '../support';
import { buildConversation, buildMessage } from '../support/chatFactories';
import { createFakeNotifications, PUSH_TOKEN } from '../support/fakes/notifications';

const DENIED_NOTICE = /^Notifications are off/;

async function renderInbox(notificationOptions) {
  const notifications = createFakeNotifications(notificationOptions);
  inbox.conversations.push(buildConversation());
  return { notifications, ...(await renderScreen('Inbox', { services: { notifications } })) };
}

function waitForPushToken(expectedToken) {
  return waitFor(() => expect(alertStore.device.pushToken).toBe(expectedToken));
}

describe('registration', () => {
  test("a channel for each of the server's categories exists before the token", async () => {
    const { notifications } = await renderInbox();
    await waitForPushToken(PUSH_TOKEN);

    const { createChannels, getPushToken } = notifications;
    const channelIds = createChannels.mock.calls[0][0].map(({ id }) => id);
    expect(channelIds.sort()).toEqual([...components.schemas.NotificationCategory.enum].sort());
    expect(createChannels.mock.invocationCallOrder[0]).toBeLessThan(
      getPushToken.mock.invocationCallOrder[0],
    );
  });

  test('a rotated token replaces the registered one', async () => {
    const { notifications } = await renderInbox();
    await waitForPushToken(PUSH_TOKEN);
    notifications.getPushToken.mockResolvedValue('ExponentPushToken[second]');

    await act(async () => notifications.emitTokenChange());

    await waitForPushToken('ExponentPushToken[second]');
  });

  test('a failed registration is retried', async () => {
    failNextRequest('patch', '/device');
    await renderInbox();
    await screen.findByText('Lucía Moreno');
    await advanceTime(1000);
    expect(alertStore.device.pushToken).toBeNull();

    await advanceTime(60_000);

    await waitForPushToken(PUSH_TOKEN);
  });
});

describe('the permission', () => {
  test('is requested only when the owner taps the banner', async () => {
    const { user, notifications } = await renderInbox({ permission: 'askable' });
    await screen.findByText(/^Get notified/);
    expect(notifications.requestPermission).not.toHaveBeenCalled();

    await pressButton(user, 'Turn on');

    await waitForPushToken(PUSH_TOKEN);
  });

  test('when denied, shows a banner and removes the token', async () => {
    alertStore.device.pushToken = PUSH_TOKEN;

    await renderInbox({ permission: 'denied' });

    expect(await screen.findByText(DENIED_NOTICE)).toBeOnTheScreen();
    await waitForPushToken(null);
  });

  test('has a banner in Alerts after it was dismissed in the Inbox', async () => {
    const { user } = await renderInbox({ permission: 'denied' });
    await pressButton(user, 'Dismiss');
    expect(screen.queryByText(DENIED_NOTICE)).toBeNull();

    await pressButton(user, 'Alerts');

    expect(await screen.findByText(DENIED_NOTICE)).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  const buildPush = (messageId, businessId = 'business-1') => ({
    alertId: 'alert-1',
    businessId,
    target: { type: 'conversation', id: 'conversation-1', messageId },
  });

  test('that launches the app opens the chat at its message', async () => {
    const message = buildMessage({ text: 'I want a Refund' });
    inbox.conversations.push(buildConversation());
    inbox.messages.push(message, buildMessage());
    const notifications = createFakeNotifications({ launchPush: buildPush(message.id) });

    await renderApp({ services: { notifications } });

    const highlightedRow = await screen.findByTestId('highlighted-message');
    expect(within(highlightedRow).getByText('I want a Refund')).toBeOnTheScreen();
  });

  test("on another account's push is ignored", async () => {
    const { navigation, notifications } = await renderInbox();
    await screen.findByText('Lemon Tree Bakery');

    await act(async () => notifications.emitTap(buildPush(null, 'business-2')));

    expect(navigation.getCurrentRoute().name).toBe('Inbox');
  });

  test.each(components.schemas.AlertTargetType.enum)('on a %s push has a screen', (type) => {
    const navigate = jest.fn();

    openAlertTarget({ navigate }, { type, id: 'record-1' });

    const [name, params = {}] = navigate.mock.lastCall;
    const { path } = stackRoutes.find((route) => route.name === name);
    expect(name).not.toBe('Alerts');
    expect(Object.keys(params)).toEqual(path.match(/(?<=:)\w+/g) ?? []);
  });
});
