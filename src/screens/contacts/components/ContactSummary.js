import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetBusinessQuery } from '../../../api/generated/endpoints';
import {
  Button,
  ButtonRow,
  Card,
  ContactAvatar,
  Skeleton,
  SkeletonGroup,
  Text,
  useSnackbar,
} from '../../../components';
import { MessageCircleIcon, PhoneIcon } from '../../../components/icons';
import { radii, spacing } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';
import { getChannelName, getContactName } from '../../../utils/labels';
import { formatMoney } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';

const AVATAR_SIZE = 80;

function Figure({ value, label }) {
  return (
    <View accessible aria-label={`${value} ${label}`}>
      <Text variant="figure">{value}</Text>
      <Text variant="secondary" color="textBody">
        {label}
      </Text>
    </View>
  );
}

export function ContactSummary({ contact }) {
  const { t } = useTranslation('contacts', { keyPrefix: 'page' });
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const { data: business } = useGetBusinessQuery();
  const { channel, conversationId, phone, totalSpent, orderCount, appointmentCount } = contact;
  const totals =
    totalSpent.length > 0 ? totalSpent : [{ amount: '0', currency: business?.currency }];

  return (
    <>
      <View style={styles.identity}>
        <ContactAvatar conversation={{ contact, channel }} size={AVATAR_SIZE} />
        <Text role="heading" variant="figure" align="center" style={styles.name}>
          {getContactName({ contact, channel })}
        </Text>
        <Text variant="preview" color="textSecondary" align="center">
          {t('lastSeen', {
            channel: getChannelName(channel),
            time: formatRelativeTime(contact.lastSeen),
          })}
        </Text>
      </View>
      <Card variant="accent" style={styles.card}>
        <View style={styles.figures}>
          <Figure
            value={totals.map(({ amount, currency }) => formatMoney(amount, currency)).join('\n')}
            label={t('totalSpent')}
          />
          <Figure value={formatNumber(orderCount)} label={t('orderCount', { count: orderCount })} />
          <Figure
            value={formatNumber(appointmentCount)}
            label={t('appointmentCount', { count: appointmentCount })}
          />
        </View>
        {Boolean(conversationId || phone) && (
          <ButtonRow>
            {Boolean(conversationId) && (
              <Button
                isCompact
                icon={MessageCircleIcon}
                label={t('openChat')}
                onPress={() => navigation.navigate('Chat', { conversationId }, { pop: true })}
              />
            )}
            {Boolean(phone) && (
              <Button
                isCompact
                variant="secondary"
                icon={PhoneIcon}
                label={t('call')}
                onPress={() => openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(showError)}
              />
            )}
          </ButtonRow>
        )}
      </Card>
    </>
  );
}

export function ContactSummarySkeleton() {
  return (
    <SkeletonGroup style={[styles.identity, styles.card]}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
      <Skeleton width="50%" height={22} />
      <Skeleton width="65%" />
      <Skeleton height={142} radius={radii.card} />
      <Skeleton height={176} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2 },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
  card: { gap: spacing.lg },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingRight: spacing.md,
  },
});
