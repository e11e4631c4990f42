import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Chip, DateField, TextField, useConfirm } from '../../components';
import { useConfirmDiscard, useForm } from '../../hooks';
import { layout } from '../../theme';
import { shiftDateKey } from '../../utils';
import { countProgramDays } from '../../utils/programs';
import { applyDetails, countFilledDays } from './programDraft';
import type { ProgramEditorState } from './useProgramEditor';
import { createDetailsSchema, MAX_DAY_COUNT } from './validation';

const DAY_COUNT_OPTIONS = [7, 14, 30, MAX_DAY_COUNT];

export function DetailsSheet({ editor, onDismiss }: { editor: ProgramEditorState; onDismiss(): void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { days, ...initialValues } = editor.draft;

  const form = useForm({
    initialValues,
    schema: createDetailsSchema(),
    async onSubmit(details) {
      const count = countFilledDays(days.slice(countProgramDays(details)));
      const isConfirmed =
        count === 0 ||
        (await confirm({
          title: t('programs.details.dropTitle'),
          message: t('programs.details.dropMessage', { count }),
          confirmLabel: t('programs.details.drop'),
          isDestructive: true,
        }));
      if (isConfirmed) {
        editor.setDraft((current) => applyDetails(current, details));
        onDismiss();
      }
    },
  });
  const confirmDiscard = useConfirmDiscard(form.dirty);
  const dayCount = countProgramDays(form.values);

  /** The end date moves with the start date, unless the two are already an invalid pair. */
  function changeStartDate(startDate: string) {
    const keepsLength = dayCount >= 1 && dayCount <= MAX_DAY_COUNT;
    const endDate = keepsLength ? shiftDateKey(startDate, dayCount - 1) : form.values.endDate;
    void form.setValues({ ...form.values, startDate, endDate });
  }

  return (
    <BottomSheet
      title={t('programs.details.sheetTitle')}
      onDismiss={async () => (await confirmDiscard()) && onDismiss()}
      footer={<Button label={t('common.done')} onPress={form.dirty ? form.submit : onDismiss} />}
    >
      <TextField label={t('programs.details.title')} {...form.bindText('title')} />
      <DateField label={t('programs.details.startDate')} {...form.bindValue('startDate')} onChange={changeStartDate} />
      <DateField label={t('programs.details.endDate')} {...form.bindValue('endDate')} />
      <View role="radiogroup" style={layout.wrap}>
        {DAY_COUNT_OPTIONS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={t('common.time.days', { count })}
            isSelected={count === dayCount}
            onPress={() => form.setValue('endDate', shiftDateKey(form.values.startDate, count - 1))}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
