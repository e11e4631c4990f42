import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { getServerNow } from '../../api';
import { useSaveMeasurement, type ClientRecord, type Measurement } from '../../api/records';
import { BottomSheet, Button, DateField, SubmitButton, TextField, useSnackbar } from '../../components';
import { useConfirmDiscard, useForm } from '../../hooks';
import { layout } from '../../theme';
import { toDateKey } from '../../utils';
import { createMeasurementSchema } from './formSchemas';
import { formatMetricNumber, formatMetricValue, getSeries, METRIC_UNITS, METRICS, type Metric } from './metrics';
import { useRemoveMeasurement } from './useRemoveMeasurement';

const MINIMUM_DATE = '2000-01-01';

interface MeasurementSheetProps {
  record: ClientRecord;
  /** Omitted for a new measurement. */
  measurement?: Measurement;
  onDismiss(): void;
}

const formatFieldText = (value?: number | null) => (value ? formatMetricNumber(value) : '');

export function MeasurementSheet({ record, measurement, onDismiss }: MeasurementSheetProps) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const [id] = useState(() => measurement?.id ?? generateUuid());
  const save = useSaveMeasurement(record.id, { isNew: !measurement });
  const { removeMeasurement, isRemoving } = useRemoveMeasurement(record.id, onDismiss);
  const today = toDateKey(getServerNow());
  const form = useForm({
    initialValues: {
      weightKg: formatFieldText(measurement?.weightKg),
      waistCm: formatFieldText(measurement?.waistCm),
      date: measurement?.date ?? today,
    },
    schema: createMeasurementSchema(),
    async onSubmit(values) {
      await save.mutateAsync({ id, ...values });
      showMessage(t('records.measurements.saved'));
      onDismiss();
    },
  });
  const confirmDiscard = useConfirmDiscard(form.dirty);

  function getHint(metric: Metric) {
    const latest = measurement ? undefined : getSeries(record.measurements, metric).at(-1);
    return latest && t('records.measurements.previous', { value: formatMetricValue(latest.value, metric) });
  }

  return (
    <BottomSheet
      title={t(measurement ? 'records.measurements.edit' : 'records.measurements.add')}
      subtitle={record.client.fullName}
      onDismiss={async () => (await confirmDiscard()) && onDismiss()}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <View style={layout.columns}>
        {METRICS.map((metric) => (
          <TextField
            key={metric}
            label={t(`records.measurements.${metric}`)}
            suffix={METRIC_UNITS[metric]}
            hint={getHint(metric)}
            keyboardType="decimal-pad"
            autoFocus={!measurement && metric === 'weightKg'}
            style={layout.fill}
            {...form.bindText(metric)}
          />
        ))}
      </View>
      <DateField
        label={t('records.measurements.date')}
        minimumDate={MINIMUM_DATE}
        maximumDate={today}
        {...form.bindValue('date')}
      />
      {measurement && (
        <Button
          label={t('records.measurements.delete')}
          icon="trash-can-outline"
          variant="dangerText"
          onPress={() => removeMeasurement(measurement)}
          isLoading={isRemoving}
          requiresNetwork
        />
      )}
    </BottomSheet>
  );
}
