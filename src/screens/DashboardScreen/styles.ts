import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  nextSummary: { gap: spacing.xs },
  outcomeCard: { paddingVertical: spacing.md },
  outcomeSummary: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
