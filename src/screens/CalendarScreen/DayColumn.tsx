import { Pressable, View } from 'react-native';

import { useIsOffline } from '../../hooks';
import { toTimestamp } from '../../utils';
import { formatTimeOfDay, MINUTES_PER_HOUR } from '../../utils/timeOfDay';
import { AppointmentCell } from './AppointmentCell';
import { BlockCell } from './BlockCell';
import type { OpenSheet } from './CalendarSheets';
import { styles } from './styles';
import { getMinuteOfDay, type CalendarDay, type GridScale } from './weekLayout';

interface DayColumnProps {
  day: CalendarDay;
  scale: GridScale;
  now: Date;
  onOpenSheet: OpenSheet;
}

export function DayColumn({ day, scale, now, onOpenSheet }: DayColumnProps) {
  const isOffline = useIsOffline();
  const nowMinute = getMinuteOfDay(day.dateKey, now);
  const nowHour = Math.floor(nowMinute / MINUTES_PER_HOUR);

  return (
    <View style={styles.column}>
      {day.workingSpans.map((span) => (
        <View key={span.startMinute} style={[styles.workingSpan, scale.getFrame(span)]} />
      ))}
      {scale.hours.map((hour) => {
        const start = toTimestamp(day.dateKey, formatTimeOfDay(hour * MINUTES_PER_HOUR));
        return (
          // Screen readers add a block through the floating button or the day's sheet.
          <Pressable
            key={hour}
            testID={`hour-${start}`}
            accessible={false}
            tabIndex={-1}
            disabled={isOffline || hour < nowHour}
            onLongPress={() => onOpenSheet({ type: 'newBlock', start })}
            style={({ pressed }) => [styles.hourCell, { height: scale.hourHeight }, pressed && styles.pressed]}
          />
        );
      })}
      {day.blocks.map(({ item: block, ...span }) => (
        <BlockCell
          key={block.id}
          block={block}
          frame={scale.getFrame(span)}
          onPress={() => onOpenSheet({ type: 'block', block })}
        />
      ))}
      {day.appointments.map(({ item: appointment, ...span }) => (
        <AppointmentCell
          key={appointment.id}
          appointment={appointment}
          frame={scale.getFrame(span)}
          onPress={() => onOpenSheet({ type: 'appointment', appointmentId: appointment.id })}
        />
      ))}
      {scale.hours.includes(nowHour) && (
        <View testID="current-time" style={[styles.nowLine, { top: scale.getOffset(nowMinute) }]}>
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}
