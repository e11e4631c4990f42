import { StyleSheet } from 'react-native';

import { colors, radius, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  heading: { minHeight: 28 },
  input: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  invalidInput: { borderColor: colors.danger },
});
