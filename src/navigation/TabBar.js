import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../components';
import { playSelectionHaptic } from '../services/device/haptics';
import { colors, COMPACT_FONT_SCALE_LIMIT, radii, shadows, spacing } from '../theme';

const ICON_SIZE = 24;
const RAISED_BUTTON_SIZE = 58;
const MAX_BADGE_COUNT = 99;

function RaisedIcon({ icon: Icon, isFocused }) {
  return (
    <View style={styles.raisedRing}>
      <View style={[styles.raisedButton, isFocused && styles.raisedButtonFocused]}>
        <Icon size={28} color={isFocused ? colors.onAccent : colors.textBody} />
      </View>
    </View>
  );
}

function TabBadge({ count }) {
  return (
    <View style={styles.badge}>
      <Text variant="pill" color="onAccent" allowFontScaling={false} style={styles.badgeText}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

function TabButton({ options, isFocused, onPress }) {
  const { title, tabBarIcon: Icon, tabBarBadge, tabBarAccessibilityLabel, isRaised } = options;
  const color = isFocused ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={tabBarAccessibilityLabel ?? title}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconSlot}>
        {isRaised ? (
          <RaisedIcon icon={Icon} isFocused={isFocused} />
        ) : (
          <Icon size={ICON_SIZE} color={colors[color]} />
        )}
        {tabBarBadge > 0 && <TabBadge count={tabBarBadge} />}
      </View>
      <Text
        variant={isFocused ? 'pill' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** Draws the tabs. The custom screen option `isRaised` lifts a tab's icon above the bar. */
export function TabBar({ state, descriptors, navigation, insets }) {
  function selectTab(route, isFocused) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) {
      playSelectionHaptic();
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          options={descriptors[route.key].options}
          isFocused={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    // The side borders lie off screen, so that the top border follows the rounded corners.
    marginHorizontal: -1,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderColor: colors.tabBarBorder,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  iconSlot: { alignItems: 'center', alignSelf: 'stretch', height: ICON_SIZE },
  raisedRing: {
    position: 'absolute',
    bottom: -3,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.tabBar,
  },
  raisedButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.raisedOnTabBar,
  },
  raisedButtonFocused: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  badge: {
    position: 'absolute',
    top: -8,
    left: '50%',
    alignItems: 'center',
    minWidth: 20,
    marginLeft: 3,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.tabBar,
    backgroundColor: colors.accent,
  },
  badgeText: { fontSize: 11, fontWeight: '700' },
});
