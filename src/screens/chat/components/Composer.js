import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { themedInputProps } from '../../../components/form/fieldStyles';
import { SendHorizontalIcon } from '../../../components/icons';
import { playImpactHaptic } from '../../../services/device/haptics';
import { colors, sizes, spacing, typography } from '../../../theme';
import { countCharacters } from '../../../utils/text';

const COUNTER_VISIBILITY_FRACTION = 0.9;

/**
 * A growing text input with a Send button.
 *
 * @param {object} props
 * @param {(text: string) => void} props.onSend Receives the trimmed text.
 * @param {import('react').ReactNode} [props.leading] A button before the input.
 */
export function Composer({
  value,
  onChangeText,
  onSend,
  characterLimit,
  placeholder,
  leading,
  isSendDisabled = false,
}) {
  const { t } = useTranslation('chat');
  const text = value.trim();
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > characterLimit;
  const canSend = text !== '' && !isTooLong && !isSendDisabled;

  function sendText() {
    playImpactHaptic();
    onSend(text);
  }

  return (
    <>
      {characterCount > characterLimit * COUNTER_VISIBILITY_FRACTION && (
        <Text variant="caption" color={isTooLong ? 'danger' : 'textSecondary'} align="right">
          {t('common:form.characterCount', { length: characterCount, limit: characterLimit })}
        </Text>
      )}
      <View style={styles.row}>
        {leading}
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={placeholder ?? t('composer.label')}
          value={value}
          onChangeText={onChangeText}
          style={[styles.input, isTooLong && styles.invalid]}
          {...themedInputProps}
        />
        <IconButton
          icon={SendHorizontalIcon}
          label={t('composer.send')}
          variant={canSend ? 'accent' : 'outlined'}
          color={canSend ? 'onAccent' : 'textPlaceholder'}
          disabled={!canSend}
          onPress={sendText}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.message,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
    borderColor: colors.raisedOnBar,
    backgroundColor: colors.raisedOnBar,
    color: colors.textPrimary,
  },
  // The disabled state is shown by colour instead.
  sendButton: { opacity: 1 },
  invalid: { borderColor: colors.dangerFill },
});
