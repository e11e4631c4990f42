import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  monthStepper: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  dayHeading: { marginTop: spacing.sm },
  entryRow: { minHeight: 64, paddingVertical: spacing.sm, paddingHorizontal: 14 },
  // An amount that leaves no room for the text wraps under it.
  entryBody: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  entryText: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  categories: { rowGap: 0 },
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  chartColumn: { flex: 1, alignItems: 'center', gap: spacing.sm },
  statusCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  statusRows: { flex: 1, gap: 6 },
});
