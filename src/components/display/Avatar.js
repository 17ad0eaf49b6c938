import { StyleSheet, View } from 'react-native';

import { avatarTones, colors, radii } from '../../theme';
import { getInitials } from '../../utils/text';
import { UserIcon } from '../icons';
import { ChannelIcon } from './ChannelIcon';
import { Text } from './Text';

const MIN_BADGE_SIZE = 14;

function getAvatarTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarTones[checksum % avatarTones.length];
}

/** Initials on a colour derived from `name`, with a badge if `channelKind` is given. */
export function Avatar({ name, channelKind, size = 52 }) {
  const initials = getInitials(name ?? '');
  const { foreground, background } = getAvatarTone(name ?? '');
  const initialsStyle = { color: foreground, fontSize: size * 0.35, lineHeight: size * 0.5 };

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      {initials ? (
        <Text variant="heading" allowFontScaling={false} style={initialsStyle}>
          {initials}
        </Text>
      ) : (
        <UserIcon size={size * 0.45} color={foreground} />
      )}
      {channelKind && (
        <View style={styles.badge}>
          <ChannelIcon
            kind={channelKind}
            size={Math.max(MIN_BADGE_SIZE, Math.round(size * 0.35))}
            isRound
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
});
