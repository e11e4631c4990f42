import { StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';

const DOT_SIZE = 10;
const RAIL_WIDTH = 2;

export const styles = StyleSheet.create({
  wideTile: { flexDirection: 'row', flexGrow: 1, flexBasis: 64 },
  summaryCard: { paddingVertical: 0, paddingHorizontal: 14 },
  summaryRow: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  footerButton: { flexGrow: 1, flexShrink: 1 },
  listHeader: { marginBottom: spacing.md },
  scrollContent: { flexGrow: 1 },
  joinedRows: { flexGrow: 1, gap: 0 },
  progressCard: { gap: spacing.xs, paddingTop: spacing.md },
  spread: { justifyContent: 'space-between' },
  measurementRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  measurementDate: { flexGrow: 1 },
  waist: { minWidth: 82 },
  timelineEntry: { paddingLeft: spacing.screen, paddingBottom: spacing.md },
  timelineRail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (DOT_SIZE - RAIL_WIDTH) / 2,
    width: RAIL_WIDTH,
    backgroundColor: colors.raised,
  },
  timelineDot: { position: 'absolute', top: 21, left: 0, width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
});
