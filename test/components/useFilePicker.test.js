import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Button } from '../../src/components';
import { MAX_FILE_BYTES, useFilePicker } from '../../src/hooks';
import { pressButton, pressDialogButton, renderComponent } from '../support';

function PickButton({ onPick }) {
  const { pickFromLibrary } = useFilePicker();
  return <Button label="Pick" onPress={() => pickFromLibrary().then(onPick)} />;
}

async function pickWithResult(result) {
  const onPick = jest.fn();
  const services = { mediaPicker: { pickFromLibrary: async () => result } };
  const { user } = await renderComponent(<PickButton onPick={onPick} />, { services });
  await pressButton(user, 'Pick');
  return { user, onPick };
}

test('a file of exactly the maximum size is returned', async () => {
  const file = { name: 'menu.jpg', size: MAX_FILE_BYTES };

  const { onPick } = await pickWithResult({ status: 'picked', file });

  expect(onPick).toHaveBeenCalledWith(file);
});

test('a larger file is refused with the limit', async () => {
  const { onPick } = await pickWithResult({ status: 'picked', file: { size: MAX_FILE_BYTES + 1 } });

  expect(await screen.findByText(/too large.*25 MB/)).toBeOnTheScreen();
  expect(onPick).toHaveBeenCalledWith(null);
});

test('a denied permission offers to open Settings', async () => {
  const { user } = await pickWithResult({ status: 'denied' });

  await pressDialogButton(user, 'Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
