import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';

export const DAY_CELL_HEIGHT = 64;

/** The frame's border and padding together. */
export const STRIP_INSET = 5;

const DOT_SIZE = 5;

export const styles = StyleSheet.create({
  strip: { gap: 2, marginTop: -spacing.xs },
  weekFrame: {
    padding: STRIP_INSET - 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  day: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', borderRadius: radius.slot },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  selectedFullDay: { backgroundColor: colors.raised },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginTop: 3, borderRadius: radius.full },
  freeDot: { backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  gridCell: { width: '25%', padding: spacing.xs },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.slot,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  emptyDay: { alignItems: 'center', gap: spacing.sm },
});
