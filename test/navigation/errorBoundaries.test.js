import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { Text } from '../../src/components';
import { MoreScreen } from '../../src/screens/more/MoreScreen';
import { pressButton, renderApp, renderScreen } from '../support';

jest.mock('expo-splash-screen');
jest.mock('../../src/screens/more/MoreScreen', () => ({ MoreScreen: jest.fn() }));

function throwError() {
  throw new TypeError("Cannot read property 'name' of null");
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe('after an exception in a screen', () => {
  beforeEach(() => {
    MoreScreen.mockImplementation(throwError);
  });

  test('Retry renders the screen again', async () => {
    const { user } = await renderScreen('More');
    MoreScreen.mockImplementation(() => <Text>Lucía</Text>);

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Lucía')).toBeOnTheScreen();
  });

  test('the other tabs can be opened', async () => {
    const { user } = await renderScreen('More');

    await user.press(await screen.findByRole('tab', { name: /^Inbox/ }));

    expect(screen.getByRole('tab', { name: /^Inbox/ })).toBeSelected();
  });
});

describe('after an exception outside the screens', () => {
  const renderFailingApp = () => renderApp({ services: { createSocket: throwError } });

  test('Restart reloads the app', async () => {
    globalThis.expo.reloadAppAsync = jest.fn();
    const { user } = await renderFailingApp();

    await pressButton(user, 'Restart Shopbell');

    expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('the splash screen does not cover the prompt', async () => {
    await renderFailingApp();

    await screen.findByRole('button', { name: 'Restart Shopbell' });

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});
