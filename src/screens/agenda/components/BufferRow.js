import { useTranslation } from 'react-i18next';

import { DurationRow } from '../../bot/components/DurationRow';
import { findCommonBuffer } from '../weeklyHours';

const PRESET_MINUTES = [5, 10, 15, 20, 30, 45, 60, 120];

/** Sets one buffer on all of `ranges`. `onChange` receives the changed ranges. */
export function BufferRow({ ranges, onChange }) {
  const { t } = useTranslation('agenda');
  const commonBuffer = findCommonBuffer(ranges);

  return (
    <DurationRow
      title={t('rules.buffer')}
      subtitle={t('rules.bufferHint')}
      choices={[{ value: 0, label: t('rules.none') }, ...PRESET_MINUTES]}
      value={commonBuffer}
      valueText={commonBuffer === null ? t('rules.varies') : undefined}
      onChange={(bufferMin) => onChange(ranges.map((range) => ({ ...range, bufferMin })))}
    />
  );
}
