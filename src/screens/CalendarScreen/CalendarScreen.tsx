import { daysInWeek } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../api';
import { useCalendarWeek } from '../../api/calendar';
import { Fab, IconButton, ListGroup, ListRow, Screen } from '../../components';
import { useRefetchOnFocus } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { shiftDateKey, toDateKey } from '../../utils';
import { getDefaultBlockStart } from './blockValues';
import { CalendarSheets, type CalendarSheet } from './CalendarSheets';
import { styles } from './styles';
import { WeekBody } from './WeekBody';
import { WeekHeader } from './WeekHeader';
import { getWeekStart, splitIntoDays } from './weekLayout';
import { WeekStepper } from './WeekStepper';
import { WeekSwipeArea } from './WeekSwipeArea';

const EMPTY_WEEK = { appointments: [], blocks: [], workingRanges: [] };

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const now = useNow();
  const currentWeekStart = getWeekStart(now);
  // Null follows the current week, also when a response corrects the phone's clock.
  const [selectedWeekStart, setSelectedWeekStart] = useState<string | null>(null);
  const weekStart = selectedWeekStart ?? currentWeekStart;
  const [sheet, setSheet] = useState<CalendarSheet | null>(null);

  const query = useCalendarWeek(weekStart);
  useRefetchOnFocus(query.refetch);
  const days = useMemo(() => splitIntoDays(weekStart, query.data ?? EMPTY_WEEK), [weekStart, query.data]);

  const shiftWeek = (weekCount: number) => setSelectedWeekStart(shiftDateKey(weekStart, weekCount * daysInWeek));

  return (
    <Screen
      header={<WeekStepper weekStart={weekStart} onShift={shiftWeek} />}
      toolbar={
        query.data?.workingRanges.length === 0 && (
          <ListGroup>
            <ListRow
              icon="clock-outline"
              tone="warning"
              title={t('calendar.noHours')}
              subtitle={t('calendar.noHoursHint')}
              onPress={() => navigation.navigate('WorkingHours')}
            />
          </ListGroup>
        )
      }
      fab={
        <Fab
          label={t('calendar.block.add')}
          requiresNetwork
          onPress={() => setSheet({ type: 'newBlock', start: getDefaultBlockStart(weekStart, now) })}
        />
      }
      isScrollable={false}
    >
      <View style={styles.headerRow}>
        <View style={styles.headerGutter}>
          {weekStart === currentWeekStart ? (
            <IconButton
              icon="information-outline"
              color="textSecondary"
              background="transparent"
              label={t('calendar.legend.title')}
              onPress={() => setSheet({ type: 'legend' })}
            />
          ) : (
            <IconButton
              icon="calendar-today"
              color="primary"
              background="transparent"
              label={t('calendar.thisWeek')}
              onPress={() => setSelectedWeekStart(null)}
            />
          )}
        </View>
        <WeekSwipeArea onSwipe={shiftWeek}>
          <WeekHeader
            weekStart={weekStart}
            days={days}
            today={toDateKey(now)}
            onDayPress={(dateKey) => query.data && setSheet({ type: 'day', dateKey })}
          />
        </WeekSwipeArea>
      </View>
      <WeekBody query={query} days={days} now={now} onSwipe={shiftWeek} onOpenSheet={setSheet} />
      {sheet && <CalendarSheets sheet={sheet} days={days} onOpenSheet={setSheet} />}
    </Screen>
  );
}
