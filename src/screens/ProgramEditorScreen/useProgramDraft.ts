import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { getServerNow } from '../../api';
import type { Program } from '../../api/programs';
import { useSnackbar } from '../../components';
import { toDateKey } from '../../utils';
import { createDraft, createDuplicateDraft, createEmptyDraft, type ProgramDraft } from './programDraft';
import { useDraftBackup, useInitialBackup, type DraftBackup } from './useDraftBackup';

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

interface InitialState {
  programId: string;
  draft: ProgramDraft;
  baseline: Baseline;
  isRestored?: boolean;
}

function createInitialState({ program, source }: EditorSubject, backup?: DraftBackup): InitialState {
  const today = toDateKey(getServerNow());
  if (source) {
    return { programId: generateUuid(), draft: createDuplicateDraft(source, today), baseline: {} };
  }
  if (backup) {
    const { programId, draft, baseUpdatedAt } = backup;
    return { programId, draft, baseline: { updatedAt: baseUpdatedAt }, isRestored: true };
  }
  const draft = program ? createDraft(program) : createEmptyDraft(today);
  return { programId: program?.id ?? generateUuid(), draft, baseline: { draft, updatedAt: program?.updatedAt } };
}

/** The edited content. It follows the server's version while it has no changes and `isSaving` is false. */
export function useProgramDraft(subject: EditorSubject, isSaving: boolean) {
  const { recordId, program } = subject;
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const backupOwnerId = program?.id ?? recordId;
  const backup = useInitialBackup(backupOwnerId);
  const [{ programId, isRestored, ...initialState }] = useState(() => createInitialState(subject, backup));
  const [draft, setDraft] = useState(initialState.draft);
  const [baseline, setBaseline] = useState(initialState.baseline);
  const hasChanges = draft !== baseline.draft;
  useDraftBackup(backupOwnerId, hasChanges, { programId, draft, baseUpdatedAt: baseline.updatedAt });

  function loadProgram(latest: Program) {
    const latestDraft = createDraft(latest);
    setDraft(latestDraft);
    setBaseline({ draft: latestDraft, updatedAt: latest.updatedAt });
  }

  const replaceUneditedDraft = useEffectEvent((latest: Program) => {
    if (!hasChanges && !isSaving && latest.updatedAt !== baseline.updatedAt) {
      loadProgram(latest);
    }
  });
  useEffect(() => program && replaceUneditedDraft(program), [program]);

  const reportRestoration = useEffectEvent(() => showMessage(t('programs.save.restored')));
  useEffect(() => {
    if (isRestored) {
      reportRestoration();
    }
  }, [isRestored]);

  return { programId, draft, setDraft, baseline, setBaseline, hasChanges, loadProgram };
}
