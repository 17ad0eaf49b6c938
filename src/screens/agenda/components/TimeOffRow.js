import { useTranslation } from 'react-i18next';

import { Row } from '../../../components';
import { CalendarOffIcon } from '../../../components/icons';
import { describeTimeOff } from '../timeOff';

export function TimeOffRow({ period, clock, trailing }) {
  const { t } = useTranslation('agenda');

  return (
    <Row
      icon={CalendarOffIcon}
      tone="neutral"
      title={period.note || t('timeOff.title')}
      subtitle={describeTimeOff(period, clock)}
      trailing={trailing}
    />
  );
}
