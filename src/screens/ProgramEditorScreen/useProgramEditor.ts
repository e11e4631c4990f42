import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { getErrorMessage, getServerNow, hasErrorCode } from '../../api';
import { useFetchProgram, useSaveProgram, type Program, type ProgramUpdate } from '../../api/programs';
import { useSnackbar } from '../../components';
import type { ScreenProps } from '../../navigation';
import { toDateKey } from '../../utils';
import { findTodayIndex } from '../../utils/programs';
import {
  countFilledDays,
  createDraft,
  createDuplicateDraft,
  createEmptyDraft,
  serializeDraft,
  type DraftMeal,
  type ProgramDraft,
} from './programDraft';
import { findInvalidDayIndex } from './validation';

export type SaveStatus = ProgramUpdate['status'];
export type ProgramEditorState = ReturnType<typeof useProgramEditor>;

export interface EditorSubject {
  recordId: string;
  /** Undefined until the first save. */
  program?: Program;
  /** The program that a new one duplicates. */
  source?: Program;
}

/** The draft as it was last loaded or saved, and the server's version of it. */
interface Baseline {
  draft?: ProgramDraft;
  updatedAt?: string;
}

function createInitialDraft({ program, source }: EditorSubject): ProgramDraft {
  if (program) {
    return createDraft(program);
  }
  const today = toDateKey(getServerNow());
  return source ? createDuplicateDraft(source, today) : createEmptyDraft(today);
}

export function useProgramEditor(subject: EditorSubject) {
  const { recordId, program, source } = subject;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ProgramEditor'>['navigation']>();
  const { showMessage } = useSnackbar();
  const [programId] = useState(() => program?.id ?? generateUuid());
  const [draft, setDraft] = useState(() => createInitialDraft(subject));
  const [baseline, setBaseline] = useState<Baseline>(source ? {} : { draft, updatedAt: program?.updatedAt });
  const [chosenDayIndex, selectDay] = useState(() => findTodayIndex(draft, getServerNow()) ?? 0);
  const [pendingStatus, setPendingStatus] = useState<SaveStatus>();
  const [failure, setFailure] = useState<{ message: string; draft: ProgramDraft }>();
  const [scrollRequestId, setScrollRequestId] = useState(0);
  const [conflict, setConflict] = useState<{ latest: Program; status: SaveStatus }>();
  const saveMutation = useSaveProgram(programId);
  const fetchProgram = useFetchProgram();
  const dayIndex = Math.min(chosenDayIndex, draft.days.length - 1);
  const hasChanges = draft !== baseline.draft;

  function loadProgram(latest: Program) {
    const latestDraft = createDraft(latest);
    setDraft(latestDraft);
    setBaseline({ draft: latestDraft, updatedAt: latest.updatedAt });
  }

  const replaceUneditedDraft = useEffectEvent((latest: Program) => {
    if (!hasChanges && !pendingStatus && latest.updatedAt !== baseline.updatedAt) {
      loadProgram(latest);
    }
  });
  useEffect(() => program && replaceUneditedDraft(program), [program]);

  const updateMeals = useCallback(
    (update: (meals: DraftMeal[]) => DraftMeal[]) =>
      setDraft((current) => ({
        ...current,
        days: current.days.map((meals, index) => (index === dayIndex ? update(meals) : meals)),
      })),
    [dayIndex],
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
