import { StyleSheet } from 'react-native';

import { radius, sizes, spacing, tones } from '../../theme';

export const styles = StyleSheet.create({
  chipRow: { flexGrow: 0, marginHorizontal: -spacing.screen, marginBottom: -spacing.xs },
  chipRowContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  optionChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  resultsHeader: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  card: { gap: spacing.md, padding: 14 },
  details: { flex: 1, gap: 2 },
  // With large text, the value at the end of a line wraps under the text.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  lineText: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, marginTop: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.slot,
    backgroundColor: tones.primary.background,
  },
  slotTime: { fontSize: 15, fontWeight: '700' },
});
