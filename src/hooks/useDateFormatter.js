import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';

import { useGetBusinessQuery } from '../api/generated/endpoints';
import { createDateFormatter } from '../utils/dates';

/** Formats timestamps in the business's time zone, or the phone's until the business is loaded. */
export function useDateFormatter() {
  const { timeZone } = useGetBusinessQuery(undefined, {
    selectFromResult: ({ data }) => ({ timeZone: data?.timeZone }),
  });
  const [{ uses24hourClock }] = useCalendars();

  return useMemo(
    () => createDateFormatter({ timeZone, uses24HourClock: uses24hourClock }),
    [timeZone, uses24hourClock],
  );
}
