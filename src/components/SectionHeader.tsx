import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../theme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A string is drawn as a caption. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps) {
  return (
    <View style={[layout.rowBetween, styles.header]}>
      <Text variant="section" role="heading" style={layout.shrink}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="textSecondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
