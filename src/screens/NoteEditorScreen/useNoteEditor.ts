import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components';
import { useRemoveNote } from '../../hooks/useRemoveNote';
import { getDraftStatus, queueDraft, type NoteDraft } from '../../offline/noteDraft';
import { useNoteDraftState, useNoteDraftStore } from '../../offline/useNoteDrafts';

export const MAX_NOTE_LENGTH = 5000;

export function useNoteEditor(initialDraft: NoteDraft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const store = useNoteDraftStore();
  const { hasStorageError } = useNoteDraftState();
  const { deleteNote, discardDraft, isDeleting } = useRemoveNote(initialDraft.recordId);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  // Handlers read the store again, because the sender can update the draft between a render and an event.
  const getLatestDraft = () => store.findDraft(initialDraft.id) ?? initialDraft;
  const draft = getLatestDraft();
  const isUnsent = getDraftStatus(draft) !== null;

  function findError(): string | undefined {
    const { length } = getLatestDraft().body.trim();
    if (length > MAX_NOTE_LENGTH) {
      return t('common.validation.tooLong', { max: MAX_NOTE_LENGTH });
    }
    return length === 0 ? t('common.validation.required') : undefined;
  }

  /** The user may already have left while a write was pending. */
  function closeEditor() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveNote() {
    setHasSubmitted(true);
    if (findError()) {
      return;
    }
    setIsSaving(true);
    if (getDraftStatus(getLatestDraft())) {
      await store.saveDraft(queueDraft(getLatestDraft()));
    }
    if (store.getState().hasStorageError) {
      showError(t('records.notes.storageFailed'));
    }
    closeEditor();
  }

  async function removeText() {
    if (await (isUnsent ? discardDraft(draft.id) : deleteNote(draft.noteId))) {
      closeEditor();
    }
  }

  return {
    draft,
    isUnsent,
    isSaving,
    isDeleting,
    hasStorageError,
    error: hasSubmitted || draft.body.length > MAX_NOTE_LENGTH ? findError() : undefined,
    changeBody: (body: string) => store.saveDraft({ ...getLatestDraft(), body }),
    saveNote,
    removeText,
  };
}
