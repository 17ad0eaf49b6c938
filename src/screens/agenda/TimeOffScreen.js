import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFieldRules } from '../../api/fieldRules';
import { useCreateTimeOffMutation, useGetBusinessQuery } from '../../api/generated/endpoints';
import {
  EditorScreen,
  FormField,
  RecordLoader,
  RowGroup,
  SwitchRow,
  TextField,
  useSnackbar,
} from '../../components';
import { useBusinessClock, useDiscardPrompt, useFormSubmit, useTimeZoneLabel } from '../../hooks';
import { spacing } from '../../theme';
import { PickerButton } from './components/PickerButton';
import { buildTimeOffPeriod } from './timeOff';

const DEFAULT_VALUES = { isAllDay: true, startTime: '12:00', endTime: '14:00', note: '' };

function TimeOffForm() {
  const { t } = useTranslation('agenda');
  const { today } = useBusinessClock();
  const timeZoneLabel = useTimeZoneLabel();
  const { showSnackbar } = useSnackbar();
  const [createTimeOff] = useCreateTimeOffMutation();
  const form = useForm({ defaultValues: { ...DEFAULT_VALUES, firstDay: today, lastDay: today } });
  const { control } = form;
  const values = useWatch({ control });
  const period = buildTimeOffPeriod(values);
  const isReversed = period.end <= period.start;
  const { goBackWithoutPrompt } = useDiscardPrompt(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async ({ note }) => {
    const { appointmentCount: count } = await createTimeOff({ body: { ...period, note } }).unwrap();
    // An action keeps the warning on screen for longer.
    const action = count > 0 ? { label: t('timeOff.dismissWarning') } : undefined;
    showSnackbar(t('timeOff.added', { count }), { action });
    goBackWithoutPrompt();
  });

  function changeValue(name, value) {
    form.setValue(name, value, { shouldDirty: true });
    if (name === 'firstDay' && value > values.lastDay) {
      changeValue('lastDay', value);
    }
  }

  const renderPicker = (name, mode, isInvalid) => (
    <PickerButton
      mode={mode}
      label={t(`timeOff.${name}`)}
      value={values[name]}
      isInvalid={isInvalid}
      onChange={(value) => changeValue(name, value)}
    />
  );

  return (
    <EditorScreen
      title={t('timeOff.title')}
      form={form}
      disabled={isReversed}
      onSubmit={submitForm}
    >
      <RowGroup>
        <SwitchRow
          control={control}
          name="isAllDay"
          title={t('timeOff.allDay')}
          subtitle={timeZoneLabel}
        />
      </RowGroup>
      <FormField label={t('timeOff.from')}>
        <View style={styles.pickers}>
          {renderPicker('firstDay', 'date')}
          {!values.isAllDay && renderPicker('startTime', 'time')}
        </View>
      </FormField>
      <FormField
        label={t(values.isAllDay ? 'timeOff.through' : 'timeOff.until')}
        errorMessage={isReversed && t('timeOff.reversed')}
      >
        <View style={styles.pickers}>
          {renderPicker('lastDay', 'date', isReversed)}
          {!values.isAllDay && renderPicker('endTime', 'time', isReversed)}
        </View>
      </FormField>
      <TextField
        control={control}
        name="note"
        rules={getFieldRules('createTimeOff', 'note')}
        label={t('payments:note.label')}
        placeholder={t('payments:note.placeholder')}
        hint={t('timeOff.noteHint')}
        returnKeyType="done"
      />
    </EditorScreen>
  );
}

export function TimeOffScreen() {
  const { t } = useTranslation('agenda');

  // The form starts at today's date, which depends on the business's time zone.
  return (
    <RecordLoader
      title={t('timeOff.title')}
      query={useGetBusinessQuery()}
      fieldHeights={[58, 52, 52]}
    >
      {() => <TimeOffForm />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: spacing.sm },
});
