import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon, TriangleAlertIcon, XIcon } from '../icons';
import { Spinner } from './Spinner';

const ICONS_BY_TONE = {
  accent: InfoIcon,
  neutral: InfoIcon,
  success: CircleCheckIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
};

/** A notice in the content or, with `isFullWidth`, a strip under the header. */
export function Banner({
  message,
  tone = 'accent',
  icon: Icon = ICONS_BY_TONE[tone],
  actionLabel,
  onAction,
  onDismiss,
  isActionLoading = false,
  isFullWidth = false,
  style,
}) {
  const { t } = useTranslation();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.banner,
        !isFullWidth && styles.rounded,
        { backgroundColor: background },
        style,
      ]}
    >
      <View>
        <Icon size={16} color={foreground} />
      </View>
      <Text
        role="alert"
        aria-live="polite"
        variant="secondaryStrong"
        style={[isFullWidth ? styles.stripMessage : styles.message, { color: foreground }]}
      >
        {message}
      </Text>
      {onAction && (
        <Touchable
          aria-label={actionLabel}
          disabled={isActionLoading}
          onPress={() => onAction()}
          style={styles.action}
        >
          {isActionLoading ? (
            <Spinner size={16} color="textPrimary" />
          ) : (
            <Text variant="secondaryStrong">{actionLabel}</Text>
          )}
        </Touchable>
      )}
      {onDismiss && (
        <Touchable
          aria-label={t('actions.dismiss')}
          onPress={onDismiss}
          style={[styles.action, styles.dismiss]}
        >
          <XIcon size={16} color={foreground} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  rounded: { borderRadius: radii.field },
  message: { flex: 1, paddingVertical: spacing.md },
  stripMessage: { flexShrink: 1, paddingVertical: 7 },
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
