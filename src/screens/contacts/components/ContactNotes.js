import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, RowGroup, Section, Text } from '../../../components';
import { NotebookPenIcon, PencilIcon } from '../../../components/icons';
import { colors, spacing } from '../../../theme';

export function ContactNotes({ contact: { id, notes } }) {
  const { t } = useTranslation('contacts', { keyPrefix: 'notes' });
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('ContactNotes', { contactId: id });

  return (
    <Section title={t('title')}>
      {notes ? (
        <Card accessibilityHint={t('edit')} onPress={openEditor} style={styles.card}>
          <Text color="textBody" style={styles.notes}>
            {notes}
          </Text>
          <PencilIcon size={18} color={colors.accent} />
        </Card>
      ) : (
        <RowGroup>
          <Row
            icon={NotebookPenIcon}
            title={t('add')}
            subtitle={t('placeholder')}
            onPress={openEditor}
          />
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  notes: { flex: 1 },
});
