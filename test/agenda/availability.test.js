import { screen, waitFor } from '@testing-library/react-native';

import { findRangeError, suggestNextRange } from '../../src/screens/agenda/weeklyHours';
import { agenda } from '../handlers/agenda';
import { fillField, pressButton, renderScreen } from '../support';
import { buildAppointment } from '../support/commerceFactories';
import { pickDateTime } from '../support/fakes/DateTimePicker';

const MONDAY_MORNING = { weekday: 0, start: '09:00', end: '12:00', bufferMin: 10 };

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-08T13:00:00Z'));
  agenda.availability.items = [MONDAY_MORNING];
});

function renderAvailability() {
  return renderScreen('Agenda', { params: { segment: 'availability' } });
}

test.each([
  [{ start: '12:00', end: '00:00' }, null],
  [{ start: '11:00', end: '13:00' }, 'overlap'],
  [{ start: '18:00', end: '02:00' }, 'reversed'],
])('after a morning range, %j has the error %j', (range, expected) => {
  expect(findRangeError([MONDAY_MORNING, range], 1)).toBe(expected);
});

test('a suggested range ends at midnight at the latest', () => {
  expect(suggestNextRange([{ start: '09:00', end: '21:30' }])).toEqual({
    start: '22:30',
    end: '00:00',
  });
});

test('two ranges are copied to another day with the buffer', async () => {
  const { user } = await renderScreen('DayHours', { params: { weekday: 0 } });

  await pressButton(user, 'Add hours');
  await pressButton(user, 'Copy to Friday');
  await pressButton(user, 'Save');

  await screen.findByText('Saved');
  const monday = [MONDAY_MORNING, { ...MONDAY_MORNING, start: '13:00', end: '16:00' }];
  const friday = monday.map((range) => ({ ...range, weekday: 4 }));
  expect(agenda.availability.items).toEqual([...monday, ...friday]);
});

test('hours that close before they open are not saved', async () => {
  const { user } = await renderScreen('DayHours', { params: { weekday: 0 } });

  await pressButton(user, 'Closes, 12:00');
  await pickDateTime('Closes', '08:00');
  await pressButton(user, 'Save');

  expect(await screen.findByText(/Close later than you open/)).toBeOnTheScreen();
  expect(agenda.availability.items).toEqual([MONDAY_MORNING]);
});

test('time off includes its last day and warns about appointments', async () => {
  agenda.appointments.push(buildAppointment());
  const { user } = await renderScreen('TimeOff');

  await pressButton(user, /^Last day/);
  await pickDateTime('Last day', '2027-01-10');
  await pressButton(user, 'Save');

  expect(await screen.findByText(/1 appointment is still booked/)).toBeOnTheScreen();
  expect(agenda.timeOff).toMatchObject([{ start: '2027-01-08T00:00', end: '2027-01-11T00:00' }]);
});

test('Undo restores removed time off', async () => {
  const period = { start: '2027-03-01T00:00:00Z', end: '2027-03-06T00:00:00Z', note: 'Holiday' };
  agenda.timeOff.push({ id: 'period-1', ...period });
  const { user } = await renderAvailability();

  await pressButton(user, 'Remove time off: Mon, Mar 1 – Fri, Mar 5');
  await pressButton(user, 'Undo');

  await waitFor(() => expect(agenda.timeOff).toMatchObject([{ id: 'created-0', ...period }]));
});

test('a prepaid service is created', async () => {
  const { user } = await renderScreen('NewService');

  await fillField(user, 'Name', 'Bread class');
  await fillField(user, 'Duration in minutes', '120');
  await fillField(user, 'Price', '59,90');
  await user.press(screen.getByLabelText('Prepaid'));
  await pressButton(user, 'Save');

  await screen.findByText('Saved');
  expect(agenda.services).toMatchObject([{ durationMin: 120, price: '59.90', prepaid: true }]);
});
