import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '../../../components';
import { ArrowDownIcon } from '../../../components/icons';
import { radii, shadows, spacing } from '../../../theme';

export function JumpButton({ newMessageCount, onPress }) {
  const { t } = useTranslation('chat');
  const insets = useSafeAreaInsets();
  const buttonProps = { icon: ArrowDownIcon, onPress, style: styles.button };

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.container}>
      {newMessageCount > 0 ? (
        <Button
          isCompact
          label={t('list.newMessages', { count: newMessageCount })}
          {...buttonProps}
        />
      ) : (
        <IconButton label={t('list.jumpToNewest')} {...buttonProps} />
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
  button: { borderRadius: radii.round, boxShadow: shadows.overlay },
});
