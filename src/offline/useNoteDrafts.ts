import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from '../auth/SessionProvider';
import type { AccountStorage } from './accountStorage';
import { getDraftStatus, type NoteDraft } from './noteDraft';
import { createNoteDraftStore, type NoteDraftState, type NoteDraftStore } from './noteDraftStore';

const storesByAccount = new WeakMap<AccountStorage, NoteDraftStore>();

export function useNoteDraftStore(): NoteDraftStore {
  const { accountStorage } = useSession();
  const store = storesByAccount.get(accountStorage) ?? createNoteDraftStore(accountStorage);
  storesByAccount.set(accountStorage, store);
  return store;
}

export function useNoteDraftState(): NoteDraftState {
  const store = useNoteDraftStore();
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** The drafts with text that the server lacks, newest first. */
export function useUnsentDrafts(): NoteDraft[] {
  const { drafts } = useNoteDraftState();
  return useMemo(
    () =>
      drafts.filter(getDraftStatus).sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    [drafts],
  );
}

export function useUnsentDraftCount(): number {
  const store = useNoteDraftStore();
  return useSyncExternalStore(store.subscribe, () => store.getState().drafts.filter(getDraftStatus).length);
}
