import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Text } from '../../../components';
import { CircleCheckIcon, HourglassIcon, UnplugIcon } from '../../../components/icons';
import { spacing } from '../../../theme';
import { getChannelName } from '../../../utils/labels';

const REFUSAL_TILES = {
  window_closed: { icon: HourglassIcon, tone: 'warning' },
  reply_limit_reached: { icon: HourglassIcon, tone: 'warning' },
  already_answered: { icon: CircleCheckIcon, tone: 'success' },
  channel_unavailable: { icon: UnplugIcon, tone: 'danger' },
};

/** Replaces the composer while `sendRules.refusalReason` is set. */
export function RefusalNotice({ conversation: { channel, sendRules } }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { refusalReason, acceptsSingleAnswer } = sendRules;
  const isAnswered = acceptsSingleAnswer && refusalReason === 'reply_limit_reached';
  const reason = isAnswered ? 'already_answered' : refusalReason;
  const textValues = { channel: getChannelName(channel) };

  return (
    <>
      <View style={styles.notice}>
        <IconTile {...REFUSAL_TILES[reason]} />
        <View style={styles.texts}>
          <Text variant="row">{t(`refusal.${reason}.title`, textValues)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`refusal.${reason}.message`, textValues)}
          </Text>
        </View>
      </View>
      {reason === 'channel_unavailable' && (
        <Button
          isCompact
          label={t('status.openChannels')}
          onPress={() => navigation.navigate('Channels')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
