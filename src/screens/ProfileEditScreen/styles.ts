import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  chips: { rowGap: 0, columnGap: 6 },
  modeCard: { backgroundColor: colors.inset },
});
