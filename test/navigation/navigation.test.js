import { act, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Linking } from 'react-native';

import { buildApiUrl, pressButton, renderApp, renderScreen, server } from '../support';
import { emitToListeners } from '../support/nativeModules';

const findTab = (name) => screen.findByRole('tab', { name });

function setUnreadCount(unreadCount) {
  server.use(
    http.get(buildApiUrl('/conversations/summary'), () => HttpResponse.json({ unreadCount })),
  );
}

describe('tab bar', () => {
  test('pressing a tab selects it', async () => {
    const { user } = await renderApp();

    await user.press(await findTab('More'));

    expect(await findTab('More')).toBeSelected();
  });

  test('the Inbox tab shows the unread count', async () => {
    setUnreadCount(4);

    await renderScreen('More');

    expect(await findTab('Inbox, 4 unread')).toHaveTextContent(/4/);
  });

  test('the badge is capped at 99', async () => {
    setUnreadCount(1200);

    await renderScreen('More');

    expect(await screen.findByText('99+')).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  test('a link at launch opens its screen above the tabs', async () => {
    const { user } = await renderApp({ url: 'shopbell://account' });
    await screen.findByRole('heading', { name: 'Account' });

    await pressButton(user, 'Back');

    expect(await findTab(/^Inbox/)).toBeSelected();
  });

  test('a link is not lost in a slow cold start', async () => {
    Linking.getInitialURL.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 1000, 'shopbell://account')),
    );

    await renderApp();

    expect(await screen.findByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  });

  test('a link opens its screen while the app is running', async () => {
    await renderApp({ url: 'shopbell://more' });
    await findTab('More');

    await act(async () => emitToListeners(Linking, { url: 'shopbell://business' }));

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  });

  test('a link on a signed-out phone opens Sign-in', async () => {
    await renderApp({ session: null, url: 'shopbell://account' });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('an unknown link opens the Inbox', async () => {
    await renderApp({ url: 'shopbell://unknown' });

    expect(await findTab(/^Inbox/)).toBeSelected();
  });
});
