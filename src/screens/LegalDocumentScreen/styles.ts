import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  bullet: { width: 6, height: 6, marginTop: 9, borderRadius: radius.full, backgroundColor: colors.primary },
});
