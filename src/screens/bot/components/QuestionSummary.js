import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';

export function QuestionSummary({ question, numberOfLines }) {
  const { t } = useTranslation('bot');

  return (
    <View style={styles.summary}>
      <Text role="heading" variant="heading" numberOfLines={numberOfLines}>
        {question.text}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {t('unanswered.asked', {
          count: question.count,
          time: formatRelativeTime(question.lastAskedAt),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
