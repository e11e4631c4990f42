import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  nextSummary: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
