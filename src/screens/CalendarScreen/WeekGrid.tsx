import { daysInWeek } from 'date-fns/constants';
import { View } from 'react-native';

import { Skeleton, Text } from '../../components';
import { layout, spacing } from '../../theme';
import { formatTimeOfDay, MINUTES_PER_HOUR } from '../../utils/timeOfDay';
import type { OpenSheet } from './CalendarSheets';
import { DayColumn } from './DayColumn';
import { MAX_GRID_FONT_SCALE, styles } from './styles';
import { type CalendarDay, type GridScale } from './weekLayout';

function HourLabels({ scale }: { scale: GridScale }) {
  return (
    <View aria-hidden style={styles.gutter}>
      {scale.hours.map((hour) => (
        <Text
          key={hour}
          variant="small"
          color="textSecondary"
          align="right"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={{ height: scale.hourHeight }}
        >
          {formatTimeOfDay(hour * MINUTES_PER_HOUR)}
        </Text>
      ))}
    </View>
  );
}

interface WeekGridProps {
  days: CalendarDay[];
  scale: GridScale;
  now: Date;
  onOpenSheet: OpenSheet;
}

export function WeekGrid({ days, ...columnProps }: WeekGridProps) {
  return (
    <View style={styles.grid}>
      <HourLabels scale={columnProps.scale} />
      {days.map((day) => (
        <DayColumn key={day.dateKey} day={day} {...columnProps} />
      ))}
    </View>
  );
}

export function GridSkeleton({ scale }: { scale: GridScale }) {
  return (
    <View style={styles.grid}>
      <HourLabels scale={scale} />
      {Array.from({ length: daysInWeek }, (_, index) => (
        <View key={index} style={[layout.fill, styles.skeletonColumn]}>
          <Skeleton height={scale.hours.length * scale.hourHeight} borderRadius={spacing.sm} />
        </View>
      ))}
    </View>
  );
}
