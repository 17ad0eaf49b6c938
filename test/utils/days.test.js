import { getCalendars } from 'expo-localization';

import { getWeekStart, listWeekdays } from '../../src/utils/days';

// The values of expo-localization's `firstWeekday`.
const FIRST_WEEKDAYS = { Sunday: 1, Monday: 2, Saturday: 7 };

function setFirstWeekday(name) {
  getCalendars.mockReturnValue([{ firstWeekday: FIRST_WEEKDAYS[name] }]);
}

test.each([
  ['Sunday', '2027-01-03'],
  ['Monday', '2027-01-04'],
  ['Saturday', '2027-01-02'],
])('getWeekStart follows a phone whose week starts on %s', (name, expected) => {
  setFirstWeekday(name);

  expect(getWeekStart('2027-01-08')).toBe(expected);
});

test.each([
  ['Sunday', [6, 0, 1, 2, 3, 4, 5]],
  ['Monday', [0, 1, 2, 3, 4, 5, 6]],
  ['Saturday', [5, 6, 0, 1, 2, 3, 4]],
])('listWeekdays follows a phone whose week starts on %s', (name, expected) => {
  setFirstWeekday(name);

  expect(listWeekdays()).toEqual(expected);
});
