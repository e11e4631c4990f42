import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WeeklyHours } from '../../api/workingHours';
import { Card, Field, IconButton, SegmentedControl, Text } from '../../components';
import type { Form } from '../../hooks';
import { layout } from '../../theme';
import { styles } from './styles';

const SLOT_LENGTHS: WeeklyHours['slotMinutes'][] = [30, 45, 60];
const BUFFER_STEP_MINUTES = 5;
const MAX_BUFFER_MINUTES = 30;

export function SlotSettings({ form }: { form: Form<WeeklyHours> }) {
  const { t } = useTranslation();
  const { slotMinutes, bufferMinutes } = form.values;

  return (
    <Card style={[layout.stack, styles.card]}>
      <Field label={t('workingHours.slotLength')}>
        <SegmentedControl
          role="radio"
          accessibilityLabel={t('workingHours.slotLength')}
          options={SLOT_LENGTHS.map((count) => ({ value: count, label: t('common.time.minutes', { count }) }))}
          value={slotMinutes}
          onChange={(minutes) => form.setValue('slotMinutes', minutes)}
        />
      </Field>
      <View style={layout.wrap}>
        <Text variant="label" style={styles.bufferLabel}>
          {t('workingHours.buffer')}
        </Text>
        <View style={layout.rowTight}>
          <IconButton
            icon="minus"
            background="raised"
            label={t('workingHours.decreaseBuffer')}
            isDisabled={bufferMinutes === 0}
            onPress={() => form.setValue('bufferMinutes', Math.max(bufferMinutes - BUFFER_STEP_MINUTES, 0))}
          />
          <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.bufferValue}>
            {t('common.time.minutes', { count: bufferMinutes })}
          </Text>
          <IconButton
            icon="plus"
            background="raised"
            label={t('workingHours.increaseBuffer')}
            isDisabled={bufferMinutes === MAX_BUFFER_MINUTES}
            onPress={() =>
              form.setValue('bufferMinutes', Math.min(bufferMinutes + BUFFER_STEP_MINUTES, MAX_BUFFER_MINUTES))
            }
          />
        </View>
      </View>
    </Card>
  );
}
