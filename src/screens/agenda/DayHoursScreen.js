import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useGetAvailabilityQuery,
  useReplaceAvailabilityMutation,
} from '../../api/generated/endpoints';
import {
  Chip,
  ChipGroup,
  EditorScreen,
  FormField,
  RecordLoader,
  RowGroup,
  SwitchRow,
} from '../../components';
import { useSaveAndClose } from '../../hooks';
import { DAY_FORMATS, formatWeekday } from '../../utils/dayFormats';
import { listWeekdays } from '../../utils/days';
import { RangesField } from './components/RangesField';
import { listDayRanges, replaceDayRanges, suggestFirstRange } from './weeklyHours';

function CopyTargetsField({ control, sourceWeekday, hint }) {
  const { t } = useTranslation('agenda');
  const {
    field: { value: targets, onChange },
  } = useController({ control, name: 'copyTargets' });

  function toggleTarget(weekday) {
    const otherTargets = targets.filter((target) => target !== weekday);
    onChange(targets.includes(weekday) ? otherTargets : [...targets, weekday]);
  }

  return (
    <FormField label={t('hours.copy')} hint={hint}>
      <ChipGroup>
        {listWeekdays()
          .filter((weekday) => weekday !== sourceWeekday)
          .map((weekday) => (
            <Chip
              key={weekday}
              label={formatWeekday(weekday, DAY_FORMATS.shortWeekday)}
              aria-label={t('hours.copyTo', { weekday: formatWeekday(weekday) })}
              isSelected={targets.includes(weekday)}
              onPress={() => toggleTarget(weekday)}
            />
          ))}
      </ChipGroup>
    </FormField>
  );
}

function DayHoursForm({ weekday, items }) {
  const { t } = useTranslation('agenda');
  const [replaceAvailability] = useReplaceAvailabilityMutation();
  const savedRanges = listDayRanges(items, weekday);
  const isFirstSetup = items.length === 0;
  const form = useForm({
    defaultValues: {
      isOpen: savedRanges.length > 0 || isFirstSetup,
      ranges: savedRanges.length > 0 ? savedRanges : [suggestFirstRange(items)],
      copyTargets: [],
    },
  });
  const { control } = form;
  const isOpen = useWatch({ control, name: 'isOpen' });
  const { submitForm } = useSaveAndClose(form, ({ ranges, copyTargets }) =>
    replaceAvailability({
      body: { items: replaceDayRanges(items, [weekday, ...copyTargets], isOpen ? ranges : []) },
    }),
  );

  return (
    <EditorScreen
      title={formatWeekday(weekday)}
      form={form}
      requiresChanges={!isFirstSetup}
      onSubmit={submitForm}
    >
      <RowGroup>
        <SwitchRow
          control={control}
          name="isOpen"
          title={t('hours.isOpen')}
          subtitle={t('hours.isOpenHint')}
        />
      </RowGroup>
      {isOpen && <RangesField control={control} />}
      <CopyTargetsField
        control={control}
        sourceWeekday={weekday}
        hint={t(isOpen ? 'hours.copyHint' : 'hours.copyClosedHint')}
      />
    </EditorScreen>
  );
}

export function DayHoursScreen({ route }) {
  const { weekday } = route.params;

  return (
    <RecordLoader
      title={formatWeekday(weekday)}
      query={useGetAvailabilityQuery()}
      fieldHeights={[58, 52, 34]}
    >
      {({ items }) => <DayHoursForm weekday={weekday} items={items} />}
    </RecordLoader>
  );
}
