import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  logo: { flexGrow: 0.25, alignItems: 'center', justifyContent: 'center' },
  introduction: { gap: spacing.xs, marginBottom: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
