import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ContactAvatar, IconButton, Row } from '../../../components';
import { MessageCircleIcon } from '../../../components/icons';
import { spacing } from '../../../theme';
import { getChannelName } from '../../../utils/labels';
import { getCustomerName } from '../labels';

const AVATAR_SIZE = 42;

/** @param {{ record: object }} props `record` is an order or an appointment. */
export function CustomerAvatar({ record }) {
  return record.contact && record.channel ? (
    <ContactAvatar conversation={record} size={AVATAR_SIZE} />
  ) : (
    <Avatar name={record.customerName} size={AVATAR_SIZE} />
  );
}

/** The customer of an order or an appointment, with a button that opens their chat. */
export function CustomerCard({ record, detail }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { channel, contactId, conversationId } = record;
  const openContact = () => navigation.navigate('Contact', { contactId }, { pop: true });
  const origin = channel ? getChannelName(channel) : t('customer.noChat');

  return (
    <Card style={styles.card}>
      <Row
        leading={<CustomerAvatar record={record} />}
        title={getCustomerName(record)}
        subtitle={[origin, detail].filter(Boolean).join(' · ')}
        trailing={null}
        onPress={contactId ? openContact : undefined}
        style={styles.row}
      />
      {conversationId && (
        <IconButton
          icon={MessageCircleIcon}
          label={t('customer.openChat')}
          onPress={() => navigation.navigate('Chat', { conversationId }, { pop: true })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  row: { flex: 1 },
});
