import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Text } from '../../../components';
import { CheckIcon, ChevronDownIcon } from '../../../components/icons';
import { colors, radii, spacing } from '../../../theme';

const MARK_SIZE = 28;

function StepMark({ number, isDone, isExpanded }) {
  if (isDone) {
    return (
      <View style={[styles.mark, styles.doneMark]}>
        <CheckIcon size={16} strokeWidth={3} color={colors.success} />
      </View>
    );
  }
  return (
    <View style={[styles.mark, isExpanded && styles.expandedMark]}>
      <Text variant="label" color={isExpanded ? 'onAccent' : 'textBody'} allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

/** One step of the checklist. `children` are mounted only while it is expanded. */
export function StepCard({ step: { name, isDone }, number, isExpanded, onExpand, children }) {
  const { t } = useTranslation('setup');
  const title = t(`steps.${name}.title`);

  return (
    <Card style={[styles.card, isExpanded && styles.expandedCard]}>
      <Row
        aria-label={isDone ? t('doneStep', { title }) : title}
        aria-expanded={isExpanded}
        leading={<StepMark number={number} isDone={isDone} isExpanded={isExpanded} />}
        title={title}
        trailing={!isExpanded && <ChevronDownIcon size={18} color={colors.textSecondary} />}
        onPress={onExpand}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  expandedCard: { borderColor: colors.accentBorder },
  content: { gap: spacing.md, marginTop: -spacing.xs, paddingBottom: spacing.lg },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  expandedMark: { backgroundColor: colors.accent },
  doneMark: { backgroundColor: colors.successSurface },
});
