import { createContext, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useCopyText } from '../../../hooks';
import { colors, radii, spacing } from '../../../theme';

const TAIL_RADIUS = 5;
export const MEDIA_INSET = 4;

const DARK_BUBBLE_PALETTE = { text: 'textPrimary', detail: 'textBody', highlight: 'accent' };
const ACCENT_BUBBLE_PALETTE = { text: 'onAccent', detail: 'onAccent', highlight: 'onAccent' };
const PaletteContext = createContext(DARK_BUBBLE_PALETTE);

/** Returns the keys of `colors` that contrast with the enclosing bubble. */
export function useBubblePalette() {
  return useContext(PaletteContext);
}

/**
 * @param {object} props
 * @param {'customer' | 'bot' | 'owner'} props.author Selects the colours.
 * @param {'left' | 'right'} [props.side]
 * @param {string} [props.copyableText] Copied by a long press.
 * @param {boolean} [props.hasPicture] Narrows the padding to a frame.
 */
export function Bubble({
  author,
  side = author === 'customer' ? 'left' : 'right',
  copyableText,
  hasPicture = false,
  isUnsent = false,
  style,
  children,
}) {
  const copyText = useCopyText();
  const isOwner = author === 'owner';

  return (
    <Pressable
      // An accessible bubble would hide its links and buttons from screen readers.
      accessible={false}
      focusable={false}
      onLongPress={copyableText ? () => copyText(copyableText) : undefined}
      style={[
        styles.bubble,
        styles[author],
        styles[side],
        hasPicture && styles.pictureFrame,
        isOwner && isUnsent && styles.unsent,
        style,
      ]}
    >
      <PaletteContext value={isOwner ? ACCENT_BUBBLE_PALETTE : DARK_BUBBLE_PALETTE}>
        {children}
      </PaletteContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.sm,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.bubble,
  },
  pictureFrame: { width: 264, paddingHorizontal: MEDIA_INSET, paddingVertical: MEDIA_INSET },
  left: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS },
  right: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  customer: { backgroundColor: colors.customerBubble },
  bot: { borderWidth: 1, borderColor: colors.botBubbleBorder, backgroundColor: colors.botBubble },
  owner: { backgroundColor: colors.ownerBubble },
  unsent: { backgroundColor: colors.pendingBubble },
});
