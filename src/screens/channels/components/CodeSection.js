import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, Section, Text, useSnackbar } from '../../../components';
import { CopyIcon, ShareIcon } from '../../../components/icons';
import { useCopyText } from '../../../hooks';
import { spacing } from '../../../theme';

/** A value that the owner pastes elsewhere or sends to a developer, with Copy and Share. */
export function CodeSection({ title, code, note }) {
  const { t } = useTranslation('channels');
  const { showSnackbar } = useSnackbar();
  const copyText = useCopyText();

  function shareCode() {
    Share.share({ message: code }).catch(() => showSnackbar(t('detail.shareFailed')));
  }

  return (
    <Section title={title} note={note}>
      <Card style={styles.card}>
        <Text selectable variant="code" color="textBody">
          {code}
        </Text>
        <ButtonRow>
          <Button
            isCompact
            icon={CopyIcon}
            label={t('common:actions.copy')}
            aria-label={t('actions.copyValue', { label: title })}
            onPress={() => copyText(code)}
          />
          <Button
            isCompact
            variant="secondary"
            icon={ShareIcon}
            label={t('actions.share')}
            aria-label={t('actions.shareValue', { label: title })}
            onPress={shareCode}
          />
        </ButtonRow>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
