import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryRoots } from '../../api';
import type { ProgramDraft } from './programDraft';

const BACKUP_DELAY_MS = 1000;

/** Unsaved edits. They are kept in the persisted query cache, in case the system terminates the app. */
export interface DraftBackup {
  programId: string;
  draft: ProgramDraft;
  baseUpdatedAt?: string;
}

/** `ownerId` is the program's id, or the record's id before the program's first save. */
const getBackupKey = (ownerId: string) => [...queryRoots.programs, 'backup', ownerId];

/** The backup that existed when the editor opened. */
export function useInitialBackup(ownerId: string): DraftBackup | undefined {
  const queryClient = useQueryClient();
  return useState(() => queryClient.getQueryData<DraftBackup>(getBackupKey(ownerId)))[0];
}

/** Removes the backup when `hasChanges` turns false, or when the editor closes because its edits were discarded. */
export function useDraftBackup(ownerId: string, hasChanges: boolean, { programId, draft, baseUpdatedAt }: DraftBackup) {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (hasChanges) {
      const storeBackup = () => queryClient.setQueryData(getBackupKey(ownerId), { programId, draft, baseUpdatedAt });
      const timer = setTimeout(storeBackup, BACKUP_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [queryClient, ownerId, hasChanges, programId, draft, baseUpdatedAt]);

  useEffect(() => {
    if (hasChanges) {
      return () => queryClient.removeQueries({ queryKey: getBackupKey(ownerId) });
    }
  }, [queryClient, ownerId, hasChanges]);
}
