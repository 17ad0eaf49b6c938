import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, SelectSheet, Text } from '../../../components';
import { ListFilterIcon } from '../../../components/icons';
import { formatDayHeading } from '../../../utils/dayFormats';
import { DayJumpButton } from './DayJumpButton';

export function DayHeading({ day, today, style }) {
  return (
    <Text role="heading" variant="secondaryStrong" color="textSecondary" style={style}>
      {formatDayHeading(day, today)}
    </Text>
  );
}

/** The heading of the selected day, with the controls of the list. */
export function AgendaToolbar({ day, today, onSelectDay, excludeCancelled, onChangeFilter }) {
  const { t } = useTranslation('agenda');
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  return (
    <View style={styles.toolbar}>
      <DayHeading day={day} today={today} style={styles.heading} />
      {day !== today && (
        <Button
          variant="link"
          label={t('days.today')}
          aria-label={t('list.goToToday')}
          onPress={() => onSelectDay(today)}
        />
      )}
      <DayJumpButton day={day} onSelectDay={onSelectDay} />
      <IconButton
        variant="plain"
        icon={ListFilterIcon}
        iconSize={18}
        color={excludeCancelled ? 'textSecondary' : 'accent'}
        label={t('list.filter')}
        onPress={() => setIsFilterOpen(true)}
      />
      <SelectSheet
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        title={t('list.filter')}
        options={[
          { value: true, label: t('list.hideCancelled') },
          { value: false, label: t('list.showCancelled') },
        ]}
        value={excludeCancelled}
        onChange={onChangeFilter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
});
