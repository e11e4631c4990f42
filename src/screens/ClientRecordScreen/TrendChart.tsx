import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { colors } from '../../theme';
import { plotSeries } from './chartGeometry';
import type { SeriesPoint } from './metrics';

const HEIGHT = 116;
const INSET = 8;
const LOWEST_POINT_Y = HEIGHT - 24;
const GRID_LINE_YS = [INSET, (INSET + LOWEST_POINT_Y) / 2, LOWEST_POINT_Y];
const MAX_MARKER_COUNT = 20;

interface TrendChartProps {
  series: SeriesPoint[];
  summary: string;
}

export function TrendChart({ series, summary }: TrendChartProps) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const right = width - INSET;
  const points = plotSeries(series, { left: INSET, right, top: INSET, bottom: LOWEST_POINT_Y });
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const markers = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;

  return (
    <View accessible role="img" aria-label={summary} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.32} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {width > 0 && (
          <>
            {GRID_LINE_YS.map((y) => (
              <Line key={y} x1={INSET} x2={right} y1={y} y2={y} stroke={colors.border} strokeDasharray="3 5" />
            ))}
            <Polygon points={`${INSET},${HEIGHT} ${linePoints} ${right},${HEIGHT}`} fill={`url(#${gradientId})`} />
            <Polyline
              points={linePoints}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {markers.map(({ x, y }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={4}
                fill={index === markers.length - 1 ? colors.primary : colors.surface}
                stroke={colors.primary}
                strokeWidth={2}
              />
            ))}
          </>
        )}
      </Svg>
    </View>
  );
}
