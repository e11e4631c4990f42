import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, tones } from '../theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 224 224" aria-hidden>
      <Circle cx={112} cy={112} r={112} fill={tones.primary.surface} />
      <Circle cx={112} cy={112} r={88} fill={colors.surface} stroke={colors.border} />
      <G fill="none" strokeWidth={16} strokeLinecap="round">
        <Path d="M112 48A64 64 0 0 1 135 171.7" stroke={colors.primary} />
        <Path d="M112 176A64 64 0 0 1 52.7 136" stroke={colors.warning} />
        <Path d="M48 112A64 64 0 0 1 89 52.3" stroke={colors.expense} />
      </G>
      <Path d="M135 88C108 88 92 99 92 117C92 127 98 133 108 133C125 133 135 116 135 88Z" fill={colors.primary} />
      <Path d="M95 131L118 107" stroke={colors.surface} strokeWidth={3.5} strokeLinecap="round" />
    </Svg>
  );
}
