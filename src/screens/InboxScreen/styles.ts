import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  dayHeading: { marginTop: spacing.xs, marginBottom: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  unreadDot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full, backgroundColor: colors.primary },
});
