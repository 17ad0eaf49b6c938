import { useState } from 'react';

import { useBusinessClock } from '../../../hooks';
import { getWeekStart, shiftDay } from '../../../utils/days';

// Reaches past the visible week, so that a full day can point to the next free one.
const SEARCH_DAY_COUNT = 28;

/** The selected day of a <SlotField>, and the `range` of days whose slots it needs. */
export function useSlotSearch(preferredDay) {
  const clock = useBusinessClock();
  const [chosenDay, setDay] = useState(null);
  const day = chosenDay ?? (preferredDay > clock.today ? preferredDay : clock.today);
  const firstDay = getWeekStart(day);
  const range = { firstDay, lastDay: shiftDay(firstDay, SEARCH_DAY_COUNT - 1) };

  return { clock, day, setDay, range };
}
