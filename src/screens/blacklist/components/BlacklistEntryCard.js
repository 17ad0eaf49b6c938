import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, IconButton, Row } from '../../../components';
import { TrashIcon } from '../../../components/icons';
import { spacing } from '../../../theme';
import { formatIdentifier, getEntryName } from '../labels';

export function BlacklistEntryCard({ entry, onRemove }) {
  const { t } = useTranslation('blacklist');
  const navigation = useNavigation();
  const { channelKind, contactId, displayName, identifier } = entry;
  const name = getEntryName(entry);
  const details = [
    t(`common:channelKinds.${channelKind}`),
    displayName && formatIdentifier(identifier),
  ];
  const openContact = () => navigation.navigate('Contact', { contactId }, { pop: true });

  return (
    <Card style={styles.card}>
      <Row
        leading={<Avatar name={displayName || identifier} channelKind={channelKind} size={44} />}
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={null}
        onPress={contactId ? openContact : undefined}
        style={styles.row}
      />
      <IconButton
        variant="plain"
        icon={TrashIcon}
        iconSize={20}
        color="textSecondary"
        label={t('remove', { name })}
        onPress={() => onRemove(entry)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  row: { flex: 1 },
});
