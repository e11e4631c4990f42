import { api, hasErrorCode } from '../api';
import type { Note } from '../api/notes';
import { acknowledgeDraft, refuseDraft, type NoteDraft, type RefusalReason } from './noteDraft';
import type { NoteDraftStore } from './noteDraftStore';

export const RETRY_INTERVAL_MS = 10_000;

interface SenderCallbacks {
  onSaved(recordId: string, note: Note): void;
  onRefused(recordId: string): void;
}

/** Null for a failure that a retry can overcome, such as a timeout, an expired session or a server error. */
function getRefusalReason(error: unknown): RefusalReason | null {
  if (hasErrorCode(error, 'note_conflict')) {
    return error.fields.baseUpdatedAt === 'note_deleted' ? 'noteDeleted' : 'noteChanged';
  }
  if (hasErrorCode(error, 'not_found')) {
    return 'recordDeleted';
  }
  return hasErrorCode(error, 'validation_failed', 'payload_too_large') ? 'invalid' : null;
}

/** Sends the queued drafts one at a time, until the returned function is called. */
export function startNoteDraftSender(store: NoteDraftStore, { onSaved, onRefused }: SenderCallbacks): () => void {
  const abortController = new AbortController();
  const failedDraftIds = new Set<string>();
  let isSending = false;

  async function sendDraft({ id, recordId, noteId, createdAt, base }: NoteDraft, body: string) {
    await store.updateDraft(id, (draft) => ({ ...draft, sentBody: body }));
    try {
      const note = await api.put('/records/{record_id}/notes/{note_id}', {
        path: { record_id: recordId, note_id: noteId },
        body: { body, baseUpdatedAt: base?.updatedAt ?? null, createdAt },
        signal: abortController.signal,
      });
      onSaved(recordId, note);
      await store.updateDraft(id, (draft) => acknowledgeDraft(draft, note));
    } catch (error) {
      const reason = getRefusalReason(error);
      if (reason) {
        onRefused(recordId);
        await store.updateDraft(id, (draft) => refuseDraft(draft, reason));
      } else {
        failedDraftIds.add(id);
      }
    }
  }

  async function sendNextDraft() {
    const draft = store.getState().drafts.find(({ id, queuedBody }) => queuedBody && !failedDraftIds.has(id));
    if (!draft?.queuedBody || isSending || abortController.signal.aborted) {
      return;
    }
    isSending = true;
    await sendDraft(draft, draft.sentBody ?? draft.queuedBody);
    isSending = false;
    await sendNextDraft();
  }

  const unsubscribe = store.subscribe(sendNextDraft);
  const retryTimer = setInterval(() => {
    failedDraftIds.clear();
    void sendNextDraft();
  }, RETRY_INTERVAL_MS);
  void sendNextDraft();

  return () => {
    abortController.abort();
    clearInterval(retryTimer);
    unsubscribe();
  };
}
