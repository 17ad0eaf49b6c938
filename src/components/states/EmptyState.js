import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';

/**
 * Says why there is nothing to show and offers the next step.
 *
 * @param {object} props
 * @param {Function} [props.icon] Drawn on a tile of `tone`. For a picture, use `illustration`.
 * @param {object} [props.action] Props of the main <Button>.
 * @param {object} [props.secondaryAction] Props of a link below it.
 * @param {boolean} [props.isAboveKeyboard] Aligns it to the top instead of the centre.
 */
export function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isAboveKeyboard = false,
  style,
}) {
  const isShortWindow = useIsShortWindow();

  return (
    <View
      style={[
        styles.container,
        isShortWindow && styles.short,
        isAboveKeyboard && styles.aboveKeyboard,
        style,
      ]}
    >
      {illustration ??
        (icon && <IconTile icon={icon} tone={tone} size={isShortWindow ? 48 : 64} />)}
      <View style={styles.column}>
        <Text role="heading" variant="screenTitle" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.column}>
          {action && <Button hasGlow={!action.variant} {...action} />}
          {secondaryAction && <Button variant="link" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  short: { gap: spacing.lg, paddingTop: spacing.sm },
  aboveKeyboard: { flexGrow: 0, paddingTop: 32 },
  column: { gap: spacing.sm, width: '100%', maxWidth: 306 },
});
