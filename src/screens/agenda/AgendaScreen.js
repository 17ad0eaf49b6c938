import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Screen, SegmentedControl, TabHeader } from '../../components';
import { PlusIcon } from '../../components/icons';
import { useBusinessClock, useTimeZoneLabel } from '../../hooks';
import { spacing } from '../../theme';
import { formatMonthHeading } from '../../utils/dayFormats';
import { AgendaPane } from './AgendaPane';
import { AvailabilityPane } from './AvailabilityPane';
import { ServicesPane } from './ServicesPane';

const SEGMENTS = ['agenda', 'services', 'availability'];

export function AgendaScreen({ navigation, route }) {
  const { t } = useTranslation('agenda');
  const clock = useBusinessClock();
  const timeZoneLabel = useTimeZoneLabel();
  // Until a day is chosen, the selection follows today's date.
  const [chosenDay, setChosenDay] = useState(null);
  const day = chosenDay ?? clock.today;
  const segment = SEGMENTS.find((name) => name === route.params?.segment) ?? 'agenda';
  const { subtitleParts, addRoute } = {
    agenda: {
      subtitleParts: [formatMonthHeading(day), timeZoneLabel],
      addRoute: ['NewAppointment', { day }],
    },
    services: { subtitleParts: [t('services.subtitle')], addRoute: ['NewService'] },
    availability: {
      subtitleParts: [t('availability.subtitle'), timeZoneLabel],
      addRoute: ['TimeOff'],
    },
  }[segment];
  const header = (
    <TabHeader
      title={t('title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon={PlusIcon}
          label={t(`add.${segment}`)}
          onPress={() => navigation.navigate(...addRoute)}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <SegmentedControl
        style={styles.segments}
        options={SEGMENTS.map((name) => ({ value: name, label: t(`segments.${name}`) }))}
        value={segment}
        onChange={(name) => navigation.setParams({ segment: name })}
      />
      {segment === 'agenda' && (
        <AgendaPane
          day={day}
          clock={clock}
          onSelectDay={(newDay) => setChosenDay(newDay === clock.today ? null : newDay)}
        />
      )}
      {segment === 'services' && <ServicesPane />}
      {segment === 'availability' && <AvailabilityPane />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
