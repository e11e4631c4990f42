import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md, backgroundColor: colors.inset },
  bufferLabel: { flexGrow: 1, flexBasis: 112 },
  bufferValue: { minWidth: 52 },
  dayCard: { paddingVertical: spacing.xs },
  dayHeader: { minHeight: sizes.button, paddingVertical: spacing.xs },
  dayActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  range: { paddingTop: spacing.md, paddingBottom: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  invalidRange: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.danger },
  slots: { gap: 6, paddingVertical: spacing.xs },
});
