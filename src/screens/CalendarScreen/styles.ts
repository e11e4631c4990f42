import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const GUTTER_WIDTH = 48;
export const HEADER_HEIGHT = 56;
export const GRID_END_PADDING = spacing.sm;
/** The columns cannot grow, so a day's sheet carries the same content at full font scale. */
export const MAX_GRID_FONT_SCALE = 1.15;

const DOT_SIZE = 4;
const NOW_DOT_SIZE = 8;

export const styles = StyleSheet.create({
  headerRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  headerGutter: { width: GUTTER_WIDTH, alignItems: 'flex-end' },
  weekCalendar: { flex: 1, pointerEvents: 'none' },
  dayButtons: { flexDirection: 'row' },
  dayButton: { flex: 1, borderRadius: radius.slot },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  headerDay: { alignSelf: 'stretch', marginHorizontal: 1, height: HEADER_HEIGHT, borderRadius: radius.slot },
  headerToday: { backgroundColor: colors.primary },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginBottom: 2, borderRadius: radius.full },
  markedDot: { backgroundColor: colors.primary },
  todayDot: { backgroundColor: colors.onPrimary },

  body: { paddingTop: spacing.sm, paddingLeft: 0, paddingRight: 0 },
  grid: { flexDirection: 'row', paddingRight: GRID_END_PADDING },
  gutter: { width: GUTTER_WIDTH, marginTop: -spacing.sm, paddingRight: 6 },
  column: { flex: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
  skeletonColumn: { paddingHorizontal: 1 },
  workingSpan: { position: 'absolute', left: 1, right: 1, backgroundColor: colors.surface },
  hourCell: { borderTopWidth: 1, borderTopColor: colors.border },
  pressed: { backgroundColor: colors.borderStrong },

  cell: { position: 'absolute', left: 1, right: 1, borderRadius: spacing.sm, overflow: 'hidden' },
  cellText: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  cellIcons: { flexDirection: 'row', gap: 2 },
  appointmentCell: { gap: 3, paddingTop: 5, paddingLeft: 3 },
  stripedCell: { borderLeftWidth: 3 },
  dashedCell: { borderWidth: 1, borderStyle: 'dashed', paddingTop: 4, paddingLeft: 5 },
  blockCell: { minHeight: spacing.lg, backgroundColor: colors.raised },
  blockText: { paddingTop: 5, paddingLeft: 3 },

  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    marginTop: 1 - NOW_DOT_SIZE / 2,
    marginLeft: -NOW_DOT_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
});
