import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../components';
import { useIsNarrowWindow } from '../../hooks';
import { layout } from '../../theme';
import { formatDateRange, shiftDateKey } from '../../utils';

interface WeekStepperProps {
  weekStart: string;
  onShift(weekCount: number): void;
}

/** The title stays on one line, so that the buttons and the grid do not move in a week that spans two months. */
export function WeekStepper({ weekStart, onShift }: WeekStepperProps) {
  const { t } = useTranslation();
  const variant = useIsNarrowWindow() ? 'value' : 'title';
  return (
    <View style={layout.rowTight}>
      <Text role="heading" variant={variant} numberOfLines={1} adjustsFontSizeToFit style={layout.fill}>
        {formatDateRange(weekStart, shiftDateKey(weekStart, daysInWeek - 1))}
      </Text>
      <IconButton icon="chevron-left" label={t('calendar.previousWeek')} onPress={() => onShift(-1)} />
      <IconButton icon="chevron-right" label={t('calendar.nextWeek')} onPress={() => onShift(1)} />
    </View>
  );
}
