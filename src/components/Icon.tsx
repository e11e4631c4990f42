import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, toneTextColors, tones, type ColorName, type Tone } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconBubbleProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconBubble({ name, size = 36, tone }: IconBubbleProps) {
  const backgroundColor = tones[tone ?? 'neutral'].background;
  return (
    <View style={[layout.center, styles.bubble, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={tone && toneTextColors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radius.full },
});
