import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  dayHeading: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
  meal: { gap: 6 },
});
