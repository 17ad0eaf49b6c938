import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFieldConstraints } from '../../../api/fieldRules';
import { Button, FieldError, FormField, IconButton, RowGroup, Text } from '../../../components';
import { PlusIcon, TrashIcon } from '../../../components/icons';
import { spacing } from '../../../theme';
import { WEEKDAYS } from '../../../utils/days';
import { findRangeError, suggestNextRange } from '../weeklyHours';
import { BufferRow } from './BufferRow';
import { PickerButton } from './PickerButton';

const MAX_RANGES_PER_DAY =
  getFieldConstraints('replaceAvailability', 'items').maxItems / WEEKDAYS.length;

function validateRanges(ranges) {
  return ranges.every((_range, index) => findRangeError(ranges, index) === null);
}

function RangeRow({ range, errorCode, onChange, onRemove }) {
  const { t } = useTranslation('agenda');

  const renderTime = (fieldName) => (
    <PickerButton
      mode="time"
      label={t(`hours.${fieldName}`)}
      value={range[fieldName]}
      isInvalid={Boolean(errorCode)}
      onChange={(time) => onChange({ ...range, [fieldName]: time })}
    />
  );

  return (
    <>
      <View style={styles.range}>
        {renderTime('start')}
        <Text aria-hidden color="textSecondary">
          {t('hours.separator')}
        </Text>
        {renderTime('end')}
        {onRemove && (
          <IconButton
            variant="plain"
            icon={TrashIcon}
            iconSize={18}
            color="textSecondary"
            label={t('hours.remove')}
            onPress={onRemove}
          />
        )}
      </View>
      {errorCode && <FieldError message={t(`hours.errors.${errorCode}`)} />}
    </>
  );
}

/** Edits the `ranges` of one day. There is always at least one. */
export function RangesField({ control }) {
  const { t } = useTranslation('agenda');
  const {
    field: { value: ranges, onChange },
  } = useController({ control, name: 'ranges', rules: { validate: validateRanges } });
  const nextRange = ranges.length < MAX_RANGES_PER_DAY && suggestNextRange(ranges);

  const replaceRange = (index, ...replacements) =>
    onChange([...ranges.slice(0, index), ...replacements, ...ranges.slice(index + 1)]);

  return (
    <>
      <FormField label={t('hours.label')}>
        {ranges.map((range, index) => (
          <RangeRow
            key={index}
            range={range}
            errorCode={findRangeError(ranges, index)}
            onChange={(changedRange) => replaceRange(index, changedRange)}
            onRemove={ranges.length > 1 ? () => replaceRange(index) : undefined}
          />
        ))}
        {nextRange && (
          <Button
            variant="link"
            icon={PlusIcon}
            label={t('hours.add')}
            onPress={() => onChange([...ranges, nextRange])}
            style={styles.addButton}
          />
        )}
      </FormField>
      <RowGroup>
        <BufferRow ranges={ranges} onChange={onChange} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  addButton: { alignSelf: 'flex-start' },
});
