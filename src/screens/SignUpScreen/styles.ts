import { StyleSheet } from 'react-native';

import { colors, radius, spacing, tones } from '../../theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  heading: { gap: spacing.xs },
  role: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRole: { borderColor: colors.primary, backgroundColor: tones.primary.surface },
});
