import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';

export const styles = StyleSheet.create({
  statusContent: { flexGrow: 1 },
  progress: { flexGrow: 1 },
  loadingOverlay: { backgroundColor: colors.background },
  leaveButton: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
});
