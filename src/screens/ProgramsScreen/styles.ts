import { StyleSheet } from 'react-native';

import { colors, radius, spacing, tones } from '../../theme';

export const styles = StyleSheet.create({
  progressTrack: { flexDirection: 'row', height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  progressBar: { borderRadius: radius.full, backgroundColor: colors.primary },
  mealsHeading: { marginBottom: spacing.xs },
  meal: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.slot,
  },
  nextMeal: { backgroundColor: tones.primary.background },
  mealTime: { fontVariant: ['tabular-nums'] },
});
