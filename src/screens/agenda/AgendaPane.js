import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListAgendaDaysQuery } from '../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../api/pagination';
import { EmptyState, PagedList } from '../../components';
import { CalendarDaysIcon } from '../../components/icons';
import { usePagedList } from '../../hooks';
import { spacing } from '../../theme';
import { getWeekStart, shiftDay } from '../../utils/days';
import { AgendaToolbar, DayHeading } from './components/AgendaToolbar';
import { AppointmentCard, AppointmentCardsSkeleton } from './components/AppointmentCard';
import { DayNotices } from './components/DayNotices';
import { SetupPrompt } from './components/SetupPrompt';
import { WeekStrip } from './components/WeekStrip';
import { useMissingSetupStep } from './hooks/useBookingSetup';

// On each side of the selected week, so that the dots are there during a swipe.
const PRELOADED_DAY_COUNT = 4 * daysInWeek;

export const appointmentPages = injectPagedEndpoint('listAppointments');

function EmptyAgenda({ day }) {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const missingStep = useMissingSetupStep();

  if (missingStep) {
    return <SetupPrompt step={missingStep} />;
  }
  return (
    <EmptyState
      icon={CalendarDaysIcon}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('list.addAppointment'),
        variant: 'secondary',
        onPress: () => navigation.navigate('NewAppointment', { day }),
      }}
    />
  );
}

/** The appointments from `day` onwards. */
export function AgendaPane({ day, clock, onSelectDay }) {
  const { t } = useTranslation('agenda');
  const { today } = clock;
  const [excludeCancelled, setExcludeCancelled] = useState(true);
  const list = usePagedList(appointmentPages, { firstDay: day, excludeCancelled });
  const daysQuery = useListAgendaDaysQuery({
    firstDay: shiftDay(getWeekStart(day), -PRELOADED_DAY_COUNT),
    lastDay: shiftDay(getWeekStart(day), daysInWeek - 1 + PRELOADED_DAY_COUNT),
  });
  const dayMarks = Object.fromEntries(
    (daysQuery.data?.items ?? []).map((item) => [
      item.day,
      t('list.appointmentCount', { count: item.appointmentCount }),
    ]),
  );
  const listedDays = list.items.map(({ start }) => clock.getDay(start));

  const renderItem = ({ item, index }) => (
    <>
      {listedDays[index] !== (listedDays[index - 1] ?? day) && (
        <DayHeading day={listedDays[index]} today={today} style={styles.heading} />
      )}
      <AppointmentCard appointment={item} clock={clock} />
    </>
  );
  const header = (
    <>
      <AgendaToolbar
        day={day}
        today={today}
        onSelectDay={onSelectDay}
        excludeCancelled={excludeCancelled}
        onChangeFilter={setExcludeCancelled}
      />
      <DayNotices day={day} clock={clock} isFree={listedDays[0] > day} />
    </>
  );

  return (
    <>
      <WeekStrip selectedDay={day} today={today} dayMarks={dayMarks} onSelectDay={onSelectDay} />
      <PagedList
        key={day}
        list={list}
        onRefresh={() => Promise.all([list.refetch(), daysQuery.refetch()])}
        renderItem={renderItem}
        ListHeaderComponent={header}
        skeleton={<AppointmentCardsSkeleton />}
        emptyState={<EmptyAgenda day={day} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 10, paddingBottom: spacing.md },
});
