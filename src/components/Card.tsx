import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, tones, type Tone } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Tints the whole card. */
  tone?: Tone;
  /** Draws a stripe on the leading edge. */
  stripeTone?: Tone;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone = 'neutral', stripeTone, onPress, accessibilityLabel, style }: CardProps) {
  const cardStyle = [
    styles.card,
    { backgroundColor: tones[tone].surface, borderColor: tones[tone].border },
    stripeTone && [styles.striped, { borderLeftColor: tones[stripeTone].color }],
    style,
  ];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, borderWidth: 1 },
  striped: { borderLeftWidth: 4, paddingVertical: spacing.md, paddingLeft: spacing.md },
});
