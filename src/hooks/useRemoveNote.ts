import { useTranslation } from 'react-i18next';

import { useDeleteNote } from '../api/notes';
import { useConfirm } from '../components/ConfirmProvider';
import { useSnackbar } from '../components/SnackbarProvider';
import { useNoteDraftStore } from '../offline/useNoteDrafts';

/** Both functions ask first, and resolve to true when the text was removed. */
export function useRemoveNote(recordId: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const store = useNoteDraftStore();
  const deletion = useDeleteNote(recordId);

  const confirmRemoval = (kind: 'delete' | 'discard') =>
    confirm({
      title: t(`records.notes.${kind}Title`),
      message: t(`records.notes.${kind}Message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });

  async function deleteNote(noteId: string): Promise<boolean> {
    if (!(await confirmRemoval('delete'))) {
      return false;
    }
    try {
      await deletion.mutateAsync(noteId);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  async function discardDraft(draftId: string): Promise<boolean> {
    const isConfirmed = await confirmRemoval('discard');
    if (isConfirmed) {
      void store.discardDraft(draftId);
    }
    return isConfirmed;
  }

  return { deleteNote, discardDraft, isDeleting: deletion.isPending };
}
