import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../theme';

export const DAY_GRID_GAP = 2;

/** The width of a meal's header icon and its gap. */
const MEAL_INDENT = 28;

export const styles = StyleSheet.create({
  meal: { paddingTop: spacing.xs, paddingBottom: 0, paddingHorizontal: spacing.md },
  focusedMeal: { borderColor: colors.primary },
  invalidMeal: { borderColor: colors.danger, paddingBottom: spacing.md },
  mealHeader: { minHeight: sizes.touchTarget },
  itemsField: { marginLeft: MEAL_INDENT, marginTop: -spacing.xs },
  itemsInput: {
    flex: undefined,
    minHeight: sizes.touchTarget,
    maxHeight: 200,
    paddingTop: 2,
    paddingBottom: 14,
    fontSize: 15,
    lineHeight: 21,
    color: colors.textBody,
    textAlignVertical: 'top',
  },
  mealDetails: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  footerButton: { flexGrow: 1, flexShrink: 1 },
  presets: { rowGap: 0 },
  dayGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: DAY_GRID_GAP },
  clientList: { gap: 0, paddingHorizontal: 0 },
});
