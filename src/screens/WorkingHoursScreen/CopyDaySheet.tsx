import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Checkbox, Chip } from '../../components';
import { layout } from '../../theme';
import { formatWeekday } from '../../utils';
import { toggleItem } from '../../utils/toggleItem';
import { ALL_WEEKDAYS, BUSINESS_WEEKDAYS } from './ranges';

interface CopyDaySheetProps {
  sourceWeekday: number;
  onCopy(targetWeekdays: number[]): void;
  /** Also called after `onCopy`. */
  onDismiss(): void;
}

export function CopyDaySheet({ sourceWeekday, onCopy, onDismiss }: CopyDaySheetProps) {
  const { t } = useTranslation();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const excludeSource = (weekdays: number[]) => weekdays.filter((weekday) => weekday !== sourceWeekday);

  function submitCopy() {
    onCopy(targetWeekdays);
    onDismiss();
  }

  return (
    <BottomSheet
      title={t('workingHours.copy.title', { day: formatWeekday(sourceWeekday) })}
      subtitle={t('workingHours.copy.subtitle')}
      onDismiss={onDismiss}
      footer={
        <Button label={t('workingHours.copy.submit')} isDisabled={targetWeekdays.length === 0} onPress={submitCopy} />
      }
    >
      <View style={layout.wrap}>
        <Chip
          label={t('workingHours.copy.weekdays')}
          onPress={() => setTargetWeekdays(excludeSource(BUSINESS_WEEKDAYS))}
        />
        <Chip label={t('workingHours.copy.everyDay')} onPress={() => setTargetWeekdays(excludeSource(ALL_WEEKDAYS))} />
      </View>
      <View>
        {excludeSource(ALL_WEEKDAYS).map((weekday) => (
          <Checkbox
            key={weekday}
            label={formatWeekday(weekday)}
            value={targetWeekdays.includes(weekday)}
            onChange={() => setTargetWeekdays(toggleItem(targetWeekdays, weekday))}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
