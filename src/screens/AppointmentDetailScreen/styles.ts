import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.screen },
  banner: { paddingVertical: spacing.xs },
  // The button's own touch area already provides the space around its label.
  trailingTextButton: { marginVertical: -spacing.sm },
});
