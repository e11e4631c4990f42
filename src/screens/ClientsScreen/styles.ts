import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: 0 },
  row: { paddingVertical: spacing.md, paddingLeft: 14, paddingRight: spacing.sm },
});
