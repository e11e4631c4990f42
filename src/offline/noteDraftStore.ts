import type { KeyValueStorage } from '../device/types';
import { getDraftStatus, type NoteDraft } from './noteDraft';

const KEY_PREFIX = 'noteDraft.';

export interface NoteDraftState {
  /** Also holds drafts with nothing left to send, because an open editor needs their acknowledged version. */
  drafts: NoteDraft[];
  isLoaded: boolean;
  /** The last write to the phone's storage failed, so a draft exists only in memory. */
  hasStorageError: boolean;
}

export type NoteDraftStore = ReturnType<typeof createNoteDraftStore>;

/** One key for each draft, so that an unreadable value affects no other draft and is never overwritten. */
async function readDrafts(storage: KeyValueStorage): Promise<NoteDraft[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const results = await Promise.allSettled(
    keys.map(async (key): Promise<NoteDraft> => JSON.parse((await storage.getItem(key)) ?? '')),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}

export function createNoteDraftStore(storage: KeyValueStorage) {
  const listeners = new Set<() => void>();
  let state: NoteDraftState = { drafts: [], isLoaded: false, hasStorageError: false };
  let lastWrite = readDrafts(storage).then(
    (drafts) => updateState({ drafts: [...state.drafts, ...drafts], isLoaded: true }),
    () => updateState({ isLoaded: true, hasStorageError: true }),
  );

  function updateState(changes: Partial<NoteDraftState>) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const findDraft = (draftId: string) => state.drafts.find(({ id }) => id === draftId);

  async function writeDraft(draftId: string) {
    const draft = findDraft(draftId);
    const key = KEY_PREFIX + draftId;
    await (draft && getDraftStatus(draft) ? storage.setItem(key, JSON.stringify(draft)) : storage.removeItem(key));
  }

  /** Memory changes at once. Writes run in order, and the result resolves when this one has ended. */
  function replaceDraft(draftId: string, draft: NoteDraft | null): Promise<void> {
    lastWrite = lastWrite
      .then(() => writeDraft(draftId))
      .then(
        () => (state.hasStorageError ? updateState({ hasStorageError: false }) : undefined),
        () => updateState({ hasStorageError: true }),
      );
    const otherDrafts = state.drafts.filter(({ id }) => id !== draftId);
    updateState({ drafts: draft ? [...otherDrafts, draft] : otherDrafts });
    return lastWrite;
  }

  return {
    getState: () => state,
    findDraft,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    saveDraft: (draft: NoteDraft) => replaceDraft(draft.id, draft),
    /** Does nothing when the draft has been discarded. */
    async updateDraft(draftId: string, update: (draft: NoteDraft) => NoteDraft): Promise<void> {
      const draft = findDraft(draftId);
      if (draft) {
        await replaceDraft(draftId, update(draft));
      }
    },
    discardDraft: (draftId: string) => replaceDraft(draftId, null),
  };
}
