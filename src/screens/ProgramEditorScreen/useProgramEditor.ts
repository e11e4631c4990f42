import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getServerNow, hasErrorCode } from '../../api';
import { useFetchProgram, useSaveProgram, type Program, type ProgramUpdate } from '../../api/programs';
import { useSnackbar } from '../../components';
import type { ScreenProps } from '../../navigation';
import { findTodayIndex } from '../../utils/programs';
import { countFilledDays, serializeDraft, type DraftMeal, type ProgramDraft } from './programDraft';
import { useProgramDraft, type EditorSubject } from './useProgramDraft';
import { findInvalidDayIndex } from './validation';

export type SaveStatus = ProgramUpdate['status'];
export type ProgramEditorState = ReturnType<typeof useProgramEditor>;

export function useProgramEditor(subject: EditorSubject) {
  const { recordId, program } = subject;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ProgramEditor'>['navigation']>();
  const { showMessage } = useSnackbar();
  const [pendingStatus, setPendingStatus] = useState<SaveStatus>();
  const { programId, draft, setDraft, baseline, setBaseline, hasChanges, loadProgram } = useProgramDraft(
    subject,
    pendingStatus !== undefined,
  );
  const [chosenDayIndex, selectDay] = useState(() => findTodayIndex(draft, getServerNow()) ?? 0);
  const [failure, setFailure] = useState<{ message: string; draft: ProgramDraft }>();
  const [scrollRequestId, setScrollRequestId] = useState(0);
  const [conflict, setConflict] = useState<{ latest: Program; status: SaveStatus }>();
  const saveMutation = useSaveProgram(programId);
  const fetchProgram = useFetchProgram();
  const dayIndex = Math.min(chosenDayIndex, draft.days.length - 1);

  const updateMeals = useCallback(
    (update: (meals: DraftMeal[]) => DraftMeal[]) =>
      setDraft((current) => ({
        ...current,
        days: current.days.map((meals, index) => (index === dayIndex ? update(meals) : meals)),
      })),
    [dayIndex, setDraft],
  );

  function validateDraft(status: SaveStatus): boolean {
    const invalidDayIndex = findInvalidDayIndex(draft.days);
    if (invalidDayIndex !== -1) {
      selectDay(invalidDayIndex);
      setScrollRequestId((id) => id + 1);
      return false;
    }
    if (status === 'assigned' && countFilledDays(draft.days) === 0) {
      setFailure({ message: t('programs.save.noMeals'), draft });
      return false;
    }
    return true;
  }

  function getSuccessMessage({ status, client }: Program): string {
    if (status === 'draft') {
      return t('programs.save.draftSaved');
    }
    return t(`programs.save.${program?.status === 'assigned' ? 'updated' : 'assigned'}`, { name: client.fullName });
  }

  async function handleSaveError(error: unknown, status: SaveStatus) {
    const isConflict = hasErrorCode(error, 'program_conflict', 'invalid_transition');
    const latest = isConflict ? await fetchProgram(programId).catch(() => undefined) : undefined;
    if (latest) {
      // Only a draft can be saved as a draft.
      setConflict({ latest, status: latest.status === 'draft' ? status : 'assigned' });
    } else {
      setFailure({ message: getErrorMessage(error), draft });
    }
  }

  /** Resolves to undefined when the draft is invalid or the request fails. The draft is kept either way. */
  async function saveProgram(status: SaveStatus, baseUpdatedAt = baseline.updatedAt): Promise<Program | undefined> {
    setFailure(undefined);
    if (pendingStatus || !validateDraft(status)) {
      return undefined;
    }
    setPendingStatus(status);
    try {
      const saved = await saveMutation.mutateAsync({ ...serializeDraft(draft), recordId, status, baseUpdatedAt });
      setBaseline({ draft, updatedAt: saved.updatedAt });
      navigation.setParams({ programId, sourceProgramId: undefined });
      showMessage(getSuccessMessage(saved));
      return saved;
    } catch (error) {
      await handleSaveError(error, status);
      return undefined;
    } finally {
      setPendingStatus(undefined);
    }
  }

  return {
    draft,
    setDraft,
    dayIndex,
    selectDay,
    updateMeals,
    hasChanges,
    saveProgram,
    loadProgram,
    pendingStatus,
    scrollRequestId,
    /** Hidden again by the next edit. */
    saveError: failure?.draft === draft ? failure.message : undefined,
    conflict,
    dismissConflict: () => setConflict(undefined),
  };
}
