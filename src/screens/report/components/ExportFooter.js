import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Text } from '../../../components';
import { ShareIcon } from '../../../components/icons';
import { sizes, spacing } from '../../../theme';
import { formatShare } from '../figures';
import { useContactExport } from '../hooks/useContactExport';

export function ExportFooter() {
  const { t } = useTranslation('report');
  const { isDownloading, progress, exportContacts, cancelExport } = useContactExport();

  if (!isDownloading) {
    return (
      <Button
        variant="secondary"
        icon={ShareIcon}
        label={t('export.start')}
        onPress={exportContacts}
      />
    );
  }
  const statusText =
    progress === undefined
      ? t('export.preparing')
      : t('export.downloading', { share: formatShare(progress) });

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Text aria-hidden variant="label">
          {statusText}
        </Text>
        <ProgressBar label={statusText} progress={progress} />
      </View>
      <Button
        isCompact
        variant="secondary"
        label={t('common:actions.cancel')}
        onPress={cancelExport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: sizes.button },
  status: { flex: 1, gap: spacing.sm },
});
