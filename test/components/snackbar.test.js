import { screen } from '@testing-library/react-native';
import { Snackbar } from 'react-native-paper';

import { Button, Sheet, useSnackbar } from '../../src/components';
import { advanceTime, pressButton, renderComponent } from '../support';

function SnackbarTrigger({ onPress }) {
  const snackbar = useSnackbar();
  return <Button label="Show" onPress={() => onPress(snackbar)} />;
}

async function triggerSnackbar(onPress) {
  const { user } = await renderComponent(<SnackbarTrigger onPress={onPress} />);
  await pressButton(user, 'Show');
  return { user };
}

test('a message disappears after its duration', async () => {
  await triggerSnackbar(({ showSnackbar }) => showSnackbar('Saved'));
  await screen.findByText('Saved');

  await advanceTime(5000);
  await advanceTime(500);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a message shown by Undo outlives the one it replaces', async () => {
  const { user } = await triggerSnackbar(({ showSnackbar }) =>
    showSnackbar('Deleted', { onUndo: () => showSnackbar('Restored') }),
  );

  await pressButton(user, 'Undo');
  await advanceTime(1000);

  expect(screen.getByText('Restored')).toBeOnTheScreen();
});

test('while a sheet is open, a message is at the top of the screen', async () => {
  const { user } = await renderComponent(
    <Sheet isOpen title="Menu" onClose={jest.fn()}>
      <SnackbarTrigger onPress={({ showSnackbar }) => showSnackbar('Saved')} />
    </Sheet>,
  );

  await pressButton(user, 'Show');

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).toEqual({ top: expect.any(Number) });
});

test("an exception's message is not shown to the owner", async () => {
  await triggerSnackbar(({ showError }) => showError(new TypeError('x is undefined')));

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
