import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Block } from '../../api/calendar';
import { Text, Touchable } from '../../components';
import { colors } from '../../theme';
import { formatBlockInterval, getBlockTitle } from './blockValues';
import { MAX_GRID_FONT_SCALE, styles } from './styles';

const STRIPE_GAP = 12;
const STRIPE_RUN = 240;

function Hatching({ height }: { height: number }) {
  const stripes = Array.from(
    { length: Math.ceil((height + STRIPE_RUN) / STRIPE_GAP) },
    (_, index) => `M-4 ${index * STRIPE_GAP}l${STRIPE_RUN} -${STRIPE_RUN}`,
  );
  return (
    <Svg aria-hidden width="100%" height={height} style={StyleSheet.absoluteFill}>
      <Path d={stripes.join('')} stroke={colors.selected} strokeWidth={3} />
    </Svg>
  );
}

interface BlockCellProps {
  block: Block;
  frame: { top: number; height: number };
  onPress(): void;
}

export function BlockCell({ block, frame, onPress }: BlockCellProps) {
  const title = getBlockTitle(block);
  return (
    <Touchable
      aria-label={`${title}, ${formatBlockInterval(block)}`}
      onPress={onPress}
      style={[styles.cell, styles.blockCell, frame]}
    >
      <Hatching height={frame.height} />
      <Text
        variant="badge"
        color="textBody"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[styles.cellText, styles.blockText]}
      >
        {title}
      </Text>
    </Touchable>
  );
}
