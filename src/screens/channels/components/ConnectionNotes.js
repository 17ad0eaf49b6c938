import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text } from '../../../components';
import { BotOffIcon, HandIcon, InfoIcon, ShieldCheckIcon } from '../../../components/icons';
import { spacing } from '../../../theme';

// These deliver their own automatic replies like the owner's messages, which start a takeover.
const META_PROVIDER_IDS = ['whatsapp', 'instagram', 'messenger'];

function Note({ icon, title, detail }) {
  return (
    <View accessible style={styles.note}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

export function AutomaticRepliesNote({ provider: { provider: providerId } }) {
  const { t } = useTranslation('channels');

  return (
    META_PROVIDER_IDS.includes(providerId) && (
      <Card>
        <Note
          icon={BotOffIcon}
          title={t('notes.automaticReplies')}
          detail={t('notes.automaticRepliesDetail', { name: t(`providers.${providerId}.name`) })}
        />
      </Card>
    )
  );
}

export function ConnectionNotes({ provider }) {
  const { t } = useTranslation('channels');
  const hasOnlySignIn = provider.connectionFields.length === 0 && !provider.authorizesInProviderApp;

  return (
    <Card style={styles.card}>
      <Note
        icon={InfoIcon}
        title={t('notes.requirement')}
        detail={t(`providers.${provider.provider}.requirement`)}
      />
      {hasOnlySignIn && (
        <>
          <Note
            icon={ShieldCheckIcon}
            title={t('notes.password')}
            detail={t('notes.passwordDetail')}
          />
          <Note icon={HandIcon} title={t('notes.control')} detail={t('notes.controlDetail')} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  note: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});
