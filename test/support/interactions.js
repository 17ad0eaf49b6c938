import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';

import { setIsConnected } from './fakes/netInfo';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function pressDialogButton(user, name) {
  const dialog = await screen.findByTestId('confirm-dialog');
  await user.press(within(dialog).getByRole('button', { name }));
  // The rest of the screen is hidden from queries until the dialog has faded out.
  await advanceTime(500);
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Chooses `label` in the open <OptionPicker> whose title is `title`. */
export async function pickOption(user, title, label) {
  if (Platform.OS !== 'ios') {
    await user.press(await screen.findByRole('radio', { name: label }));
    return;
  }
  const wheel = await screen.findByLabelText(title);
  const newIndex = wheel.props.items.findIndex((item) => item.label === label);
  fireEvent(wheel, 'change', {
    nativeEvent: { newIndex, newValue: wheel.props.items[newIndex].value },
  });
  await pressButton(user, 'Done');
}

/** Pulls the most recently mounted list or scroll view. */
export async function pullToRefresh() {
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await act(async () => {
    refreshControl.props.onRefresh();
  });
}

export async function setNetworkConnected(isConnected) {
  await act(async () => setIsConnected(isConnected));
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
