import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { getServerNow, hasErrorCode, type Schema } from '../../api';
import { useCreateBlock } from '../../api/calendar';
import { BottomSheet, DateField, Field, SubmitButton, Text, TextField, TimeField } from '../../components';
import { Toggle } from '../../components/practice';
import { useConfirmDiscard, useForm, type Form } from '../../hooks';
import { layout } from '../../theme';
import { createTextSchema, toDateKey, type DateInput } from '../../utils';
import { createBlockValues, moveBlockStart, toBlockBody, type BlockValues } from './blockValues';

const MAX_REASON_LENGTH = 200;
const END_ERROR_REASONS = ['range_reversed', 'block_in_past', 'block_too_long'] as const;

interface BlockFormSheetProps {
  initialStart: DateInput;
  onCreated(block: Schema<'BlockCreated'>): void;
  onDismiss(): void;
}

export function BlockFormSheet({ initialStart, onCreated, onDismiss }: BlockFormSheetProps) {
  const { t } = useTranslation();
  const mutation = useCreateBlock();

  const form: Form<BlockValues> = useForm({
    initialValues: createBlockValues(initialStart),
    schema: z.object({
      isAllDay: z.boolean(),
      startDate: z.string(),
      startTime: z.string(),
      endDate: z.string(),
      endTime: z.string(),
      reason: createTextSchema(MAX_REASON_LENGTH),
    }),
    async onSubmit(values) {
      try {
        onCreated(await mutation.mutateAsync(toBlockBody(values)));
      } catch (error) {
        const reason =
          hasErrorCode(error, 'validation_failed') && END_ERROR_REASONS.find((name) => name === error.fields.end);
        if (!reason) {
          throw error;
        }
        form.setFieldError('endDate', t(`calendar.block.errors.${reason}`));
      }
    },
  });
  const { values } = form;
  const confirmDiscard = useConfirmDiscard(values.reason.trim() !== '');

  return (
    <BottomSheet
      title={t('calendar.block.add')}
      subtitle={t('calendar.block.addHint')}
      onDismiss={async () => (await confirmDiscard()) && onDismiss()}
      footer={<SubmitButton form={form} label={t('calendar.block.submit')} />}
    >
      <View style={layout.rowBetween}>
        <Text variant="bodyStrong">{t('calendar.block.allDay')}</Text>
        <Toggle label={t('calendar.block.allDay')} {...form.bindValue('isAllDay')} />
      </View>
      <View style={layout.columns}>
        <DateField
          label={t('calendar.block.startDate')}
          dateStyle="dayMonthShort"
          minimumDate={toDateKey(getServerNow())}
          value={values.startDate}
          onChange={(date) => form.setValues(moveBlockStart(values, date, values.startTime))}
          style={layout.fill}
        />
        {!values.isAllDay && (
          <TimeField
            label={t('calendar.block.startTime')}
            value={values.startTime}
            onChange={(time) => form.setValues(moveBlockStart(values, values.startDate, time))}
            style={layout.fill}
          />
        )}
      </View>
      <Field {...form.getFieldState('endDate')}>
        <View style={layout.columns}>
          <DateField
            label={t('calendar.block.endDate')}
            dateStyle="dayMonthShort"
            minimumDate={values.startDate}
            value={values.endDate}
            onChange={(date) => form.setValue('endDate', date)}
            style={layout.fill}
          />
          {!values.isAllDay && (
            <TimeField label={t('calendar.block.endTime')} {...form.bindValue('endTime')} style={layout.fill} />
          )}
        </View>
      </Field>
      <TextField
        label={t('calendar.block.reason')}
        placeholder={t('calendar.block.reasonPlaceholder')}
        hint={t('calendar.block.reasonHint')}
        returnKeyType="done"
        {...form.bindText('reason')}
      />
    </BottomSheet>
  );
}
