import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotes } from '../../api/notes';
import { EmptyState, QueryView, Screen, Skeleton } from '../../components';
import type { ScreenProps } from '../../navigation';
import { createNoteDraft, type NoteDraft } from '../../offline/noteDraft';
import { useNoteDraftState, useUnsentDrafts } from '../../offline/useNoteDrafts';
import { NoteForm } from './NoteForm';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { recordId, noteId } = route.params;
  const { t } = useTranslation();
  const notes = useNotes(recordId);
  const { isLoaded } = useNoteDraftState();
  const unsentDrafts = useUnsentDrafts();
  // Set once: a refetch must not replace the version that the user is editing.
  const [initialDraft, setInitialDraft] = useState<NoteDraft>();

  if (initialDraft) {
    return <NoteForm initialDraft={initialDraft} />;
  }

  const unsentDraft = unsentDrafts.find((draft) => draft.noteId === noteId);
  const note = notes.data?.items.find(({ id }) => id === noteId);
  if (isLoaded && (unsentDraft || note || !noteId)) {
    setInitialDraft(unsentDraft ?? createNoteDraft(recordId, note));
  }

  return (
    <Screen title={t(noteId ? 'records.notes.editTitle' : 'records.notes.newTitle')}>
      {isLoaded && (
        <QueryView query={notes} skeleton={<Skeleton height={240} />}>
          {() => <EmptyState icon="note-off-outline" tone="neutral" title={t('records.notes.missing')} />}
        </QueryView>
      )}
    </Screen>
  );
}
