import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  identity: { flex: 1, gap: spacing.xs },
});
