import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListTimeOffQuery } from '../../../api/generated/endpoints';
import { Card, RowGroup, Text } from '../../../components';
import { spacing } from '../../../theme';
import { includesDay } from '../timeOff';
import { TimeOffRow } from './TimeOffRow';

/** The time off on `day` or, if it has neither that nor an appointment, that it is free. */
export function DayNotices({ day, clock, isFree }) {
  const { t } = useTranslation('agenda');
  const { data: timeOff } = useListTimeOffQuery();
  const periods = timeOff?.items.filter((period) => includesDay(period, day, clock)) ?? [];

  if (periods.length > 0) {
    return (
      <RowGroup style={styles.timeOff}>
        {periods.map((period) => (
          <TimeOffRow key={period.id} period={period} clock={clock} />
        ))}
      </RowGroup>
    );
  }
  return (
    isFree && (
      <Card>
        <Text variant="preview" color="textSecondary" align="center">
          {t('list.freeDay')}
        </Text>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  timeOff: { marginBottom: spacing.sm },
});
