import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';

import { CONFIRMATION_CODE } from '../handlers/channels';
import { advanceTime, pauseRequests, recordRequests, renderApp } from '../support';
import { emitToListeners, registerExpoModule } from '../support/nativeModules';

jest.unmock('expo-web-browser');

// On Android, the library opens a plain tab, and infers the result from AppState and Linking.
const openBrowser = jest.fn(async () => ({ type: 'opened' }));
registerExpoModule('ExpoWebBrowser', {
  [Platform.select({ ios: 'openAuthSessionAsync', android: 'openBrowserAsync' })]: openBrowser,
});

const REDIRECT_URL = `shopbell://connections/return?connectionId=connection-1&code=${CONFIRMATION_CODE}#_=_`;
const ANDROID_EVENTS = {
  foreground: () => emitToListeners(AppState, 'active'),
  redirect: () => emitToListeners(Linking, { url: REDIRECT_URL }),
};

/** Resolves with the requests that complete a connection. */
async function startAuthorization() {
  const completions = recordRequests('post', '/connections/:connectionId/complete');
  const { user } = await renderApp({ url: 'shopbell://channels' });
  await user.press(await screen.findByLabelText('Connect Instagram'));
  await waitFor(() => expect(openBrowser).toHaveBeenCalled());
  return completions;
}

if (Platform.OS === 'android') {
  test.each([
    ['redirect', 'foreground'],
    ['foreground', 'redirect'],
  ])('a %s event before a %s event completes the connection once', async (...eventNames) => {
    const completions = await startAuthorization();

    for (const eventName of eventNames) {
      await act(async () => ANDROID_EVENTS[eventName]());
    }
    await screen.findByText('Instagram is connected');

    expect(completions).toMatchObject([{ body: { code: CONFIRMATION_CODE } }]);
  });

  test('a dismissal that precedes the redirect does not cancel the attempt', async () => {
    const cancellations = recordRequests('delete', '/connections/:connectionId');
    pauseRequests('post', '/connections/:connectionId/complete');
    const completions = await startAuthorization();

    await act(async () => ANDROID_EVENTS.foreground());
    await act(async () => ANDROID_EVENTS.redirect());
    await waitFor(() => expect(completions).toHaveLength(1));

    expect(cancellations).toEqual([]);
  });

  test('closing the tab enables Connect again', async () => {
    await startAuthorization();

    await act(async () => ANDROID_EVENTS.foreground());
    await advanceTime(100);

    expect(screen.getByLabelText('Connect Instagram')).toBeEnabled();
  });
} else {
  test("the session's redirect completes the connection once", async () => {
    openBrowser.mockResolvedValueOnce({ type: 'success', url: REDIRECT_URL, error: null });

    const completions = await startAuthorization();
    await screen.findByText('Instagram is connected');

    expect(completions).toMatchObject([{ body: { code: CONFIRMATION_CODE } }]);
  });
}
