import { screen } from '@testing-library/react-native';

import { agenda } from '../handlers/agenda';
import { business } from '../handlers/business';
import {
  createErrorResponse,
  failNextRequest,
  fillField,
  pressDialogButton,
  recordRequests,
  renderScreen,
} from '../support';
import { buildAppointment, buildReceipt, buildService } from '../support/commerceFactories';
import { pickDateTime } from '../support/fakes/DateTimePicker';

// 11:00 and 11:15 in New York. The phone is in Madrid.
const FREE_STARTS = ['2027-01-08T16:00:00Z', '2027-01-08T16:15:00Z'];

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-08T13:00:00Z'));
  business.timeZone = 'America/New_York';
  agenda.slotDays = [{ day: '2027-01-08', starts: FREE_STARTS }];
});

function renderAppointment(overrides, routeName = 'Appointment') {
  agenda.appointments.push(buildAppointment(overrides));
  return renderScreen(routeName, { params: { appointmentId: 'appointment-1' } });
}

async function pressText(user, text) {
  await user.press(await screen.findByText(text));
}

test('the agenda uses the days and times of the business', async () => {
  const period = { start: '2027-01-10T01:00:00Z', end: '2027-01-10T01:30:00Z' };
  agenda.appointments.push(buildAppointment(period));

  await renderScreen('Agenda');

  expect(await screen.findByText('20:00')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('January 2027 · New York time')).toBeOnTheScreen();
});

test('the agenda jumps to a distant date', async () => {
  const requests = recordRequests('get', '/appointments');
  const { user } = await renderScreen('Agenda');

  await user.press(await screen.findByLabelText('Go to a date'));
  await pickDateTime('Date', '2028-06-15');

  await screen.findByText('No services yet');
  expect(screen.getByText(/^June 2028/)).toBeOnTheScreen();
  expect(requests.at(-1).query.firstDay).toBe('2028-06-15');
});

test.each([
  ['Confirm', 'Yes, confirm', 'confirmed'],
  ['Cancel', 'Yes, cancel it', 'cancelled'],
])('%s changes an unpaid appointment', async (label, confirmLabel, expectedStatus) => {
  const { user } = await renderAppointment({ status: 'pending_payment' });

  await pressText(user, label);
  await pressDialogButton(user, confirmLabel);

  await screen.findByText(`Appointment ${expectedStatus}`);
  expect(agenda.appointments[0].status).toBe(expectedStatus);
});

test('a slot that was just taken is removed and deselected', async () => {
  const refusal = createErrorResponse(409, 'slot_taken', 'That time is taken.');
  failNextRequest('patch', '/appointments/:id', refusal);
  const { user } = await renderAppointment({}, 'Reschedule');
  await pressText(user, '11:00');

  agenda.slotDays[0].starts = FREE_STARTS.slice(1);
  await pressText(user, 'Move to Fri, Jan 8, 11:00');

  expect(await screen.findByLabelText('Choose a time')).toBeDisabled();
  expect(screen.getByText('That time is taken.')).toBeOnTheScreen();
});

test('a late receipt whose slot is taken is confirmed at another time', async () => {
  const payment = { kind: 'appointment', subjectId: 'appointment-1', status: 'cancelled' };
  failNextRequest('patch', '/receipts/:id', createErrorResponse(409, 'slot_taken', 'Taken.'));
  const { user } = await renderAppointment({
    status: 'cancelled',
    canConfirm: true,
    receipts: [buildReceipt({ payment })],
  });

  await pressText(user, 'Approve');
  await pressDialogButton(user, 'Yes, approve');
  await screen.findByText('That time is no longer free');
  await pressDialogButton(user, 'Choose a time');
  await pressText(user, '11:15');
  await pressText(user, /^Confirm for/);

  await screen.findByText('Appointment moved');
  expect(agenda.appointments[0]).toMatchObject({ status: 'confirmed', start: FREE_STARTS[1] });
});

test('a walk-in is booked on the next free day', async () => {
  agenda.services.push(buildService());
  agenda.availability.items = [{ weekday: 1, start: '09:00', end: '09:30', bufferMin: 0 }];
  agenda.slotDays = [{ day: '2027-01-12', starts: ['2027-01-12T14:00:00Z'] }];
  const { user } = await renderScreen('NewAppointment');

  await fillField(user, 'Customer', 'Noor');
  await pressText(user, 'Next free day: Tue, Jan 12');
  await pressText(user, '09:00');
  await pressText(user, 'Book Tue, Jan 12, 09:00');

  await screen.findByText('Booked for Tue, Jan 12, 09:00');
  expect(agenda.appointments).toMatchObject([
    { customerName: 'Noor', serviceId: 'service-1', start: '2027-01-12T14:00:00Z' },
  ]);
});

async function openCustomTimePicker() {
  agenda.services.push(buildService());
  const { user } = await renderScreen('NewAppointment');
  await fillField(user, 'Customer', 'Noor');
  await pressText(user, 'Another time');
  return user;
}

test('the picker of a custom time opens at the current time of the business', async () => {
  await openCustomTimePicker();

  expect(screen.getByLabelText('Start time')).toHaveDisplayValue('08:00');
});

test('a custom time is booked regardless of the weekly hours', async () => {
  const user = await openCustomTimePicker();

  await pickDateTime('Start time', '18:10');
  await pressText(user, 'Book Fri, Jan 8, 18:10');

  await screen.findByText('Booked for Fri, Jan 8, 18:10');
  expect(agenda.appointments).toMatchObject([{ start: '2027-01-08T18:10', ignoreHours: true }]);
});

test('a custom time is deselected when the day changes', async () => {
  const user = await openCustomTimePicker();
  await pickDateTime('Start time', '18:10');

  await user.press(screen.getByLabelText('Go to a date'));
  await pickDateTime('Date', '2027-01-09');

  expect(await screen.findByLabelText('Choose a time')).toBeDisabled();
});

test('the agenda shows only the time off of the selected day', async () => {
  agenda.timeOff.push(
    { id: 'period-1', start: '2027-01-08T17:00:00Z', end: '2027-01-08T19:00:00Z', note: 'Dentist' },
    { id: 'period-2', start: '2027-01-09T05:00:00Z', end: '2027-01-10T05:00:00Z', note: 'Holiday' },
  );

  await renderScreen('Agenda');

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
  expect(screen.queryByText('Holiday')).not.toBeOnTheScreen();
});
