import Svg, { Circle, G, Path } from 'react-native-svg';

import { LOGO } from '../constants/logo';
import { colors, tones } from '../theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO.viewBoxSize} ${LOGO.viewBoxSize}`} aria-hidden>
      <Circle cx={112} cy={112} r={112} fill={tones.primary.surface} />
      <Circle cx={112} cy={112} r={88} fill={colors.surface} stroke={colors.border} />
      <G fill="none" strokeWidth={LOGO.arcWidth} strokeLinecap="round">
        {LOGO.arcs.map(({ path, color }) => (
          <Path key={color} d={path} stroke={colors[color]} />
        ))}
      </G>
      <Path d={LOGO.leafPath} fill={colors.primary} />
      <Path d={LOGO.veinPath} stroke={colors.surface} strokeWidth={LOGO.veinWidth} strokeLinecap="round" />
    </Svg>
  );
}
