import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  subtitle: { marginTop: -spacing.sm, marginBottom: spacing.md },
});
