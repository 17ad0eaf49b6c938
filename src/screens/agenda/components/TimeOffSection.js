import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useCreateTimeOffMutation,
  useDeleteTimeOffMutation,
} from '../../../api/generated/endpoints';
import { IconButton, Row, RowGroup, Section, useSnackbar } from '../../../components';
import { PlusIcon, TrashIcon } from '../../../components/icons';
import { useBusinessClock } from '../../../hooks';
import { describeTimeOff } from '../timeOff';
import { TimeOffRow } from './TimeOffRow';

export function TimeOffSection({ periods }) {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const clock = useBusinessClock();
  const { showSnackbar, showError } = useSnackbar();
  const [createTimeOff] = useCreateTimeOffMutation();
  const [deleteTimeOff, { isLoading: isDeleting }] = useDeleteTimeOffMutation();

  async function restorePeriod(body) {
    const { error } = await createTimeOff({ body });
    if (error) {
      showError(error, { onRetry: () => restorePeriod(body) });
    }
  }

  async function removePeriod(period) {
    const { id: timeOffId, start, end, note } = period;
    const { error } = await deleteTimeOff({ timeOffId });
    if (error && error.status !== 404) {
      showError(error, { onRetry: () => removePeriod(period) });
      return;
    }
    showSnackbar(t('timeOff.removed'), { onUndo: () => restorePeriod({ start, end, note }) });
  }

  function renderPeriod(period) {
    const description = describeTimeOff(period, clock);
    return (
      <TimeOffRow
        key={period.id}
        period={period}
        clock={clock}
        trailing={
          <IconButton
            variant="plain"
            icon={TrashIcon}
            iconSize={18}
            color="textSecondary"
            label={t('timeOff.remove', { description })}
            disabled={isDeleting}
            onPress={() => removePeriod(period)}
          />
        }
      />
    );
  }

  return (
    <Section title={t('timeOff.title')}>
      <RowGroup>
        {periods.map(renderPeriod)}
        <Row
          icon={PlusIcon}
          title={t('timeOff.add')}
          subtitle={t('timeOff.addHint')}
          onPress={() => navigation.navigate('TimeOff')}
        />
      </RowGroup>
    </Section>
  );
}
