import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text } from '../../../components';
import { HandIcon, InfoIcon, ShieldCheckIcon } from '../../../components/icons';
import { spacing } from '../../../theme';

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
