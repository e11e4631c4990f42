import { v4 as generateUuid } from 'uuid';

import type { Note } from '../api/notes';
import { getServerNow } from '../api/serverClock';

export type RefusalReason = 'noteChanged' | 'noteDeleted' | 'recordDeleted' | 'invalid';

export type NoteDraftStatus = 'unsaved' | 'queued' | 'refused';

export interface NoteDraft {
  /** Stays the same when a refusal gives the draft a new `noteId`. */
  id: string;
  recordId: string;
  noteId: string;
  createdAt: string;
  /** The server's version that the draft edits. Null for a new note. */
  base: Pick<Note, 'body' | 'updatedAt'> | null;
  /** The text as typed. */
  body: string;
  /** The text at the last press of Save, until the server acknowledges it. */
  queuedBody: string | null;
  /**
   * The text of a request whose outcome is unknown. It is sent again before any later text, because only its
   * response tells the version that the later text must be based on.
   */
  sentBody: string | null;
  refusalReason: RefusalReason | null;
}

export function createNoteDraft(recordId: string, note?: Note): NoteDraft {
  return {
    id: generateUuid(),
    recordId,
    noteId: note?.id ?? generateUuid(),
    createdAt: note?.createdAt ?? getServerNow().toISOString(),
    base: note ? { body: note.body, updatedAt: note.updatedAt } : null,
    body: note?.body ?? '',
    queuedBody: null,
    sentBody: null,
    refusalReason: null,
  };
}

/** Null when the draft holds no text that the server lacks. */
export function getDraftStatus({ body, base, queuedBody, refusalReason }: NoteDraft): NoteDraftStatus | null {
  const text = body.trim();
  if (queuedBody !== null) {
    return text === '' || text === queuedBody ? 'queued' : 'unsaved';
  }
  if (text === '' || text === base?.body) {
    return null;
  }
  return refusalReason ? 'refused' : 'unsaved';
}

export function getDraftText({ body, queuedBody }: NoteDraft): string {
  return body.trim() || (queuedBody ?? '');
}

export function queueDraft(draft: NoteDraft): NoteDraft {
  return { ...draft, queuedBody: draft.body.trim(), refusalReason: null };
}

/** Dequeues only the text that was sent. Later text stays, based on the acknowledged version. */
export function acknowledgeDraft(draft: NoteDraft, note: Note): NoteDraft {
  return {
    ...draft,
    base: { body: note.body, updatedAt: note.updatedAt },
    queuedBody: draft.queuedBody === draft.sentBody ? null : draft.queuedBody,
    sentBody: null,
  };
}

/** Detaches the draft from the server's note, so that queuing it again adds a note and overwrites nothing. */
export function refuseDraft(draft: NoteDraft, refusalReason: RefusalReason): NoteDraft {
  return { ...createNoteDraft(draft.recordId), id: draft.id, body: getDraftText(draft), refusalReason };
}
