import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';

import type { useCalendarWeek } from '../../api/calendar';
import { QueryView, useRefreshControl, useScreenContentStyle } from '../../components';
import { toDateKey } from '../../utils';
import { MINUTES_PER_HOUR } from '../../utils/timeOfDay';
import type { OpenSheet } from './CalendarSheets';
import { styles } from './styles';
import { GridSkeleton, WeekGrid } from './WeekGrid';
import { createGridScale, getMinuteOfDay, type CalendarDay } from './weekLayout';
import { WeekSwipeArea } from './WeekSwipeArea';

const MINUTES_ABOVE_NOW = 3 * MINUTES_PER_HOUR;

interface WeekBodyProps {
  query: ReturnType<typeof useCalendarWeek>;
  days: CalendarDay[];
  now: Date;
  onSwipe(weekCount: number): void;
  onOpenSheet: OpenSheet;
}

export function WeekBody({ query, days, now, onSwipe, onOpenSheet }: WeekBodyProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const scale = useMemo(() => createGridScale(days), [days]);

  const scrollToNow = useEffectEvent(() => {
    const y = scale.getOffset(getMinuteOfDay(toDateKey(now), now) - MINUTES_ABOVE_NOW);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  });
  const isTodayLoaded = query.data !== undefined && days.some((day) => day.dateKey === toDateKey(now));
  useEffect(() => {
    if (isTodayLoaded) {
      scrollToNow();
    }
  }, [isTodayLoaded]);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      indicatorStyle="white"
      contentContainerStyle={[contentStyle, styles.body]}
    >
      <WeekSwipeArea onSwipe={onSwipe}>
        <QueryView query={query} skeleton={<GridSkeleton scale={scale} />}>
          {() => <WeekGrid days={days} scale={scale} now={now} onOpenSheet={onOpenSheet} />}
        </QueryView>
      </WeekSwipeArea>
    </ScrollView>
  );
}
