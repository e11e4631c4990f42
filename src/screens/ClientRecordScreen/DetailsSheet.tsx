import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateRecord, type ClientRecord } from '../../api/records';
import { BottomSheet, SubmitButton, TextField } from '../../components';
import { useConfirmDiscard, useForm } from '../../hooks';
import { layout } from '../../theme';
import { createDetailsSchema, MAX_GOAL_LENGTH } from './formSchemas';

export function DetailsSheet({ record, onDismiss }: { record: ClientRecord; onDismiss(): void }) {
  const { t } = useTranslation();
  const update = useUpdateRecord(record.id);
  const form = useForm({
    initialValues: {
      birthYear: String(record.birthYear ?? ''),
      heightCm: String(record.heightCm ?? ''),
      goal: record.goal ?? '',
    },
    schema: createDetailsSchema(),
    async onSubmit(details) {
      await update.mutateAsync(details);
      onDismiss();
    },
  });
  const confirmDiscard = useConfirmDiscard(form.dirty);

  return (
    <BottomSheet
      title={t('records.details.edit')}
      subtitle={record.client.fullName}
      onDismiss={async () => (await confirmDiscard()) && onDismiss()}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <View style={layout.columns}>
        <TextField
          label={t('records.details.birthYear')}
          keyboardType="number-pad"
          style={layout.fill}
          {...form.bindText('birthYear')}
        />
        <TextField
          label={t('records.details.height')}
          suffix="cm"
          keyboardType="number-pad"
          style={layout.fill}
          {...form.bindText('heightCm')}
        />
      </View>
      <TextField
        label={t('records.details.goal')}
        placeholder={t('records.details.goalPlaceholder')}
        characterLimit={MAX_GOAL_LENGTH}
        multiline
        {...form.bindText('goal')}
      />
    </BottomSheet>
  );
}
