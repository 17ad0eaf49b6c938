import { act, screen } from '@testing-library/react-native';

import { Button, useConfirm } from '../../src/components';
import { sessionEnded } from '../../src/redux/sessionSlice';
import { advanceTime, pressButton, renderComponent, renderScreen } from '../support';

function ConfirmTwiceButton({ onFirstResult }) {
  const confirm = useConfirm();

  function openFirstDialog() {
    confirm({ title: 'First', confirmLabel: 'Yes' }).then(onFirstResult);
    setTimeout(() => confirm({ title: 'Second', confirmLabel: 'Yes' }), 1000);
  }

  return <Button label="Open" onPress={openFirstDialog} />;
}

async function openChannelSheet() {
  const { user, navigation } = await renderScreen('TryBot');
  await pressButton(user, /WhatsApp/);
  await screen.findByTestId('bottom-sheet');
  return { navigation };
}

test('a sheet closes when another screen opens', async () => {
  const { navigation } = await openChannelSheet();

  await act(async () => navigation.navigate('ChangePassword'));

  expect(screen.queryByTestId('bottom-sheet')).toBeNull();
});

test('the screen behind a sheet is hidden from screen readers', async () => {
  await openChannelSheet();

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a dialog closes when the session ends', async () => {
  const { user, store } = await renderScreen('Account');
  await pressButton(user, 'Sign out');
  await screen.findByTestId('confirm-dialog');

  await act(async () => store.dispatch(sessionEnded({ hasExpired: true })));
  await advanceTime(1000);

  expect(screen.queryByTestId('confirm-dialog')).toBeNull();
});

test('a dialog that another one replaces resolves as cancelled', async () => {
  const onFirstResult = jest.fn();
  const { user } = await renderComponent(<ConfirmTwiceButton onFirstResult={onFirstResult} />);
  await pressButton(user, 'Open');

  await advanceTime(1000);

  expect(onFirstResult.mock.calls).toEqual([[false]]);
});
