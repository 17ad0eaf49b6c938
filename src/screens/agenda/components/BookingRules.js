import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated/endpoints';
import { RowGroup, Section, useConfirm } from '../../../components';
import { useOptimisticMutation } from '../../../hooks';
import { DurationRow } from '../../bot/components/DurationRow';
import { findCommonBuffer } from '../weeklyHours';
import { BufferRow } from './BufferRow';

const NOTICE_PRESET_MINUTES = [30, 60, 120, 240, 720, 1440, 2880, 10080];

/** The week's buffer and the minimum notice. A choice is saved at once. */
export function BookingRules({ availability }) {
  const { t } = useTranslation('agenda');
  const confirm = useConfirm();
  const replaceAvailability = useOptimisticMutation(api.endpoints.replaceAvailability);
  const { items } = availability;

  function saveChanges(changes) {
    const body = { ...availability, ...changes };
    const cacheUpdate = api.util.updateQueryData('getAvailability', undefined, () => body);
    replaceAvailability({ body }, { cacheUpdate });
  }

  async function saveBuffer(changedItems) {
    const isConfirmed =
      findCommonBuffer(items) !== null ||
      (await confirm({
        title: t('rules.replaceTitle'),
        message: t('rules.replaceMessage'),
        confirmLabel: t('rules.replace'),
      }));
    if (isConfirmed) {
      saveChanges({ items: changedItems });
    }
  }

  return (
    <Section title={t('rules.title')}>
      <RowGroup>
        {/* The buffer is stored on the ranges of hours, so it needs at least one. */}
        {items.length > 0 && <BufferRow ranges={items} onChange={saveBuffer} />}
        <DurationRow
          title={t('rules.notice')}
          subtitle={t('rules.noticeHint')}
          choices={[{ value: 0, label: t('rules.none') }, ...NOTICE_PRESET_MINUTES]}
          value={availability.minimumNoticeMinutes}
          onChange={(minimumNoticeMinutes) => saveChanges({ minimumNoticeMinutes })}
        />
      </RowGroup>
    </Section>
  );
}
