import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Skeleton, SkeletonGroup, Text, Touchable } from '../../../components';
import { playSelectionHaptic } from '../../../services/device/haptics';
import { colors, radii, sizes, spacing } from '../../../theme';

const MIN_CELL_WIDTH = 88;
const SKELETON_CELL_COUNT = 12;

function useCellStyle() {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.floor((width - 2 * spacing.gutter) / (MIN_CELL_WIDTH * fontScale)) || 1;
  // Rounded down, because a sum just above 100% would wrap the last column.
  return [styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }];
}

export function SlotGrid({ starts, selectedStart, formatTime, onSelect }) {
  const cellStyle = useCellStyle();

  function selectStart(start) {
    playSelectionHaptic();
    onSelect(start);
  }

  return (
    <View role="radiogroup" style={styles.grid}>
      {starts.map((start) => {
        const isSelected = start === selectedStart;
        return (
          <View key={start} style={cellStyle}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectStart(start)}
              style={[styles.slot, isSelected && styles.selectedSlot]}
            >
              <Text
                variant="label"
                numberOfLines={1}
                adjustsFontSizeToFit
                color={isSelected ? 'onAccent' : 'textBody'}
              >
                {formatTime(start)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

export function SlotGridSkeleton() {
  const cellStyle = useCellStyle();

  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={cellStyle}>
          <Skeleton height={sizes.touchTarget} radius={radii.field} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selectedSlot: { borderColor: colors.accent, backgroundColor: colors.accent },
});
