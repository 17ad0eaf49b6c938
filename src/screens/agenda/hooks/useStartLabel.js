import { useTranslation } from 'react-i18next';

import { useBusinessClock, useFormatClockTime } from '../../../hooks';
import { formatDate } from '../../../utils/dayFormats';
import { parseCustomStart } from '../startTime';

/** "Fri, Jan 8, 9:44" for a form's `start`, or null while it has none. */
export function useStartLabel(start) {
  const { t } = useTranslation('formats');
  const { today, formatSlot } = useBusinessClock();
  const formatClockTime = useFormatClockTime();
  const customStart = parseCustomStart(start);

  if (!customStart) {
    return start && formatSlot(start);
  }
  return t('slot', {
    date: formatDate(customStart.day, today),
    time: formatClockTime(customStart.time),
  });
}
