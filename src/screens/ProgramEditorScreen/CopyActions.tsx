import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, useConfirm, useSnackbar } from '../../components';
import { layout } from '../../theme';
import { CopyDaySheet } from './CopyDaySheet';
import { copyDay, countFilledDays, countOverwrittenDays, repeatFirstWeek, type DraftMeal } from './programDraft';
import type { ProgramEditorState } from './useProgramEditor';

export function CopyActions({ editor }: { editor: ProgramEditorState }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage } = useSnackbar();
  const [isCopying, setIsCopying] = useState(false);
  const { draft, setDraft, dayIndex } = editor;
  const { days } = draft;
  const canCopyDay = days.length > 1 && days[dayIndex].length > 0;
  const canRepeatWeek = days.length > daysInWeek && countFilledDays(days.slice(0, daysInWeek)) > 0;

  async function replaceDays(nextDays: DraftMeal[][], successMessage: string) {
    const count = countOverwrittenDays(days, nextDays);
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('programs.copy.replaceTitle'),
        message: t('programs.copy.replaceMessage', { count }),
        confirmLabel: t('programs.copy.replace'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      setDraft({ ...draft, days: nextDays });
      setIsCopying(false);
      showMessage(successMessage);
    }
  }

  if (!canCopyDay && !canRepeatWeek) {
    return null;
  }
  return (
    <View style={layout.stackTight}>
      {canCopyDay && (
        <Button
          label={t('programs.copy.action')}
          icon="content-copy"
          variant="tonal"
          isCompact
          onPress={() => setIsCopying(true)}
        />
      )}
      {canRepeatWeek && (
        <Button
          label={t('programs.copy.repeatWeek')}
          icon="repeat"
          variant="text"
          onPress={() => replaceDays(repeatFirstWeek(days), t('programs.copy.weekRepeated'))}
        />
      )}
      {isCopying && (
        <CopyDaySheet
          draft={draft}
          sourceIndex={dayIndex}
          onCopy={(indexes) =>
            replaceDays(copyDay(days, dayIndex, indexes), t('programs.copy.copied', { count: indexes.length }))
          }
          onDismiss={() => setIsCopying(false)}
        />
      )}
    </View>
  );
}
