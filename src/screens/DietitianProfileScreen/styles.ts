import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  name: { fontSize: 24, lineHeight: 32 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.screen },
  starValue: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: colors.raised, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.full, backgroundColor: colors.warning },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  bookButton: { flex: 1, minWidth: '45%' },
});
