import { screen, waitFor } from '@testing-library/react-native';

import { agenda } from '../handlers/agenda';
import { pickOption, pressButton, pressDialogButton, renderScreen } from '../support';

function setBuffers(...buffers) {
  agenda.availability.items = buffers.map((bufferMin, weekday) => ({
    weekday,
    start: '09:00',
    end: '12:00',
    bufferMin,
  }));
}

function listBuffers(weekday) {
  const items = agenda.availability.items.filter((item) => item.weekday === weekday);
  return items.map((item) => item.bufferMin);
}

async function chooseBuffer(routeName, params) {
  const { user } = await renderScreen(routeName, { params });
  await user.press(await screen.findByText('Buffer'));
  await pickOption(user, 'Buffer', '30 minutes');
  return user;
}

test('a buffer for the whole week is saved at once', async () => {
  setBuffers(10, 10);

  await chooseBuffer('Agenda', { segment: 'availability' });

  await waitFor(() => expect([0, 1].flatMap(listBuffers)).toEqual([30, 30]));
});

test('different buffers are replaced only after a confirmation', async () => {
  setBuffers(10, 20);
  const user = await chooseBuffer('Agenda', { segment: 'availability' });
  await screen.findByText('Use this buffer every day?');
  expect([0, 1].flatMap(listBuffers)).toEqual([10, 20]);

  await pressDialogButton(user, 'Use every day');

  await waitFor(() => expect([0, 1].flatMap(listBuffers)).toEqual([30, 30]));
});

test('a day gets a buffer of its own', async () => {
  setBuffers(10, 10);
  const user = await chooseBuffer('DayHours', { weekday: 0 });

  await pressButton(user, 'Save');

  await screen.findByText('Saved');
  expect([0, 1].flatMap(listBuffers)).toEqual([30, 10]);
});

test('added hours keep the buffer of their day', async () => {
  setBuffers(10, 20);
  const { user } = await renderScreen('DayHours', { params: { weekday: 0 } });

  await pressButton(user, 'Add hours');
  await pressButton(user, 'Save');

  await screen.findByText('Saved');
  expect(listBuffers(0)).toEqual([10, 10]);
});
