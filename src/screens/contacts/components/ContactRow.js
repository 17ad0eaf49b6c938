import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContactAvatar, Pill, Text, TimeLabel, Touchable } from '../../../components';
import { colors, spacing } from '../../../theme';
import { getChannelName, getContactName } from '../../../utils/labels';
import { ConversationRowsSkeleton } from '../../inbox/components/ConversationRow';

/** `children` replace the second line, which by default has the channel and the phone or handle. */
export function ContactRow({ contact, channel, timeLabel, onPress, children }) {
  const { t } = useTranslation('contacts');
  const name = getContactName({ contact, channel });
  const address = contact.phone || (contact.handle && `@${contact.handle}`);
  const details = [getChannelName(channel), address !== name && address];

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ContactAvatar conversation={{ contact, channel }} size={48} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="row" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {contact.blocked && <Pill label={t('page.blocked')} tone="danger" />}
          <TimeLabel text={timeLabel} />
        </View>
        {children ?? (
          <Text variant="preview" color="textSecondary" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ContactRowDivider() {
  return <View style={styles.divider} />;
}

export function ContactRowsSkeleton() {
  return (
    <View style={styles.skeleton}>
      <ConversationRowsSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 3 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.divider },
  // The list and the skeleton each add a gutter.
  skeleton: { marginHorizontal: -spacing.gutter },
});
