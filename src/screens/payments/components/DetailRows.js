import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Spinner, Text } from '../../../components';
import { CircleCheckIcon, HourglassIcon } from '../../../components/icons';
import { colors, spacing } from '../../../theme';

export function NoteCard({ note }) {
  const { t } = useTranslation('payments');

  if (!note) {
    return null;
  }
  return (
    <Card style={styles.note}>
      <Text role="heading" variant="secondaryStrong" color="textSecondary">
        {t('note.label')}
      </Text>
      <Text selectable color="textBody">
        {note}
      </Text>
    </Card>
  );
}

export function PaymentDueRow({ time }) {
  const { t } = useTranslation('payments');

  return <Row icon={HourglassIcon} title={t('due.title')} subtitle={t('due.deadline', { time })} />;
}

/**
 * The state of a spreadsheet row or a calendar event. A problem opens Account, where Google is
 * connected.
 *
 * @param {{ keyPrefix: string }} props The group of texts with a `title` and one for each `status`.
 */
export function SyncRow({ icon, keyPrefix, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openAccount = () => navigation.navigate('Account');
  const propsByStatus = {
    synced: { trailing: <CircleCheckIcon size={20} color={colors.success} /> },
    pending: { trailing: <Spinner size={18} /> },
    failed: { tone: 'warning', subtitleTone: 'warning', onPress: openAccount },
    not_connected: { onPress: openAccount },
  };

  return (
    <Row
      icon={icon}
      title={t(`${keyPrefix}.title`)}
      subtitle={t(`${keyPrefix}.${status}`)}
      {...propsByStatus[status]}
    />
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
});
