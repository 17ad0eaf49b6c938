import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, Button, Row, Spinner, Text } from '../../../components';
import {
  CalendarDaysIcon,
  ExternalLinkIcon,
  RefreshCwIcon,
  SheetIcon,
  UnplugIcon,
} from '../../../components/icons';
import { useOpenLink } from '../../../hooks';
import { spacing } from '../../../theme';
import { useConnectGoogle } from '../hooks/useConnectGoogle';
import { useDisconnectGoogle } from '../hooks/useDisconnectGoogle';

const ICONS_BY_FEATURE = { spreadsheet: SheetIcon, calendar: CalendarDaysIcon };

function StatusLine({ connection: { status, errorReason, accountEmail } }) {
  const { t } = useTranslation('account');

  if (status === 'disconnected') {
    return t('google.disconnected');
  }
  if (status === 'error') {
    return (
      <Text variant="secondaryStrong" color="danger">
        {t(`google.errors.${errorReason}`)}
      </Text>
    );
  }
  return (
    <>
      <Text variant="secondaryStrong" color="success">
        {t('google.connected')}
      </Text>
      {accountEmail && `\n${accountEmail}`}
    </>
  );
}

export function GoogleFeatureRow({ feature, connection, isConfigured }) {
  const { t } = useTranslation('account');
  const openLink = useOpenLink();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { connectGoogle, isConnecting } = useConnectGoogle(feature);
  const { confirmDisconnection, isDisconnecting } = useDisconnectGoogle(feature);
  const { status, resourceUrl } = connection;
  const name = t(`google.${feature}.name`);
  const buttonKey = status === 'error' ? 'reconnect' : 'connect';
  const hasButton = isConfigured && status !== 'connected' && !isDisconnecting;
  const hasSpinner = !hasButton && (isConnecting || isDisconnecting);

  const actions = [
    status === 'connected' &&
      resourceUrl && {
        label: t(`google.${feature}.open`),
        icon: ExternalLinkIcon,
        onPress: () => openLink(resourceUrl),
      },
    isConfigured && {
      label: t(status === 'error' ? 'channels:actions.reconnect' : 'google.switchAccount'),
      icon: RefreshCwIcon,
      onPress: connectGoogle,
    },
    {
      label: t('google.disconnect'),
      description: connection.accountEmail,
      icon: UnplugIcon,
      isDestructive: true,
      onPress: confirmDisconnection,
    },
  ];

  return (
    <View style={styles.container}>
      <Row
        icon={ICONS_BY_FEATURE[feature]}
        title={name}
        subtitle={<StatusLine connection={connection} />}
        trailing={hasButton || hasSpinner ? null : undefined}
        onPress={status === 'disconnected' ? undefined : () => setIsSheetOpen(true)}
        style={styles.row}
      />
      {hasSpinner && <Spinner />}
      {hasButton && (
        <Button
          isCompact
          variant={status === 'error' ? 'primary' : 'secondary'}
          label={t(`channels:actions.${buttonKey}`)}
          aria-label={t(`channels:actions.${buttonKey}Provider`, { name })}
          isLoading={isConnecting}
          onPress={connectGoogle}
          style={styles.button}
        />
      )}
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={name}
        actions={actions.filter(Boolean)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flex: 1 },
  button: { maxWidth: '45%' },
});
