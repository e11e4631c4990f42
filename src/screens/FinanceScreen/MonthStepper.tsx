import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../components';
import { layout } from '../../theme';
import { formatDate, shiftMonthKey } from '../../utils';
import { styles } from './styles';

interface MonthStepperProps {
  month: string;
  maximumMonth: string;
  onChange(month: string): void;
}

export function MonthStepper({ month, maximumMonth, onChange }: MonthStepperProps) {
  const { t } = useTranslation();
  return (
    <View style={[layout.rowBetween, styles.monthStepper]}>
      <IconButton
        icon="chevron-left"
        label={t('finance.previousMonth')}
        background="transparent"
        onPress={() => onChange(shiftMonthKey(month, -1))}
      />
      <Text variant="bodyStrong" role="heading" aria-live="polite">
        {formatDate(month, 'monthYear')}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('finance.nextMonth')}
        background="transparent"
        isDisabled={month >= maximumMonth}
        onPress={() => onChange(shiftMonthKey(month, 1))}
      />
    </View>
  );
}
