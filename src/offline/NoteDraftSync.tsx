import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { cacheSavedNote, refetchNotes } from '../api/notes';
import { useSnackbar } from '../components/SnackbarProvider';
import { useIsOffline } from './connectivity';
import { startNoteDraftSender } from './noteDraftSender';
import { useNoteDraftStore } from './useNoteDrafts';

/** Sends the account's queued notes whenever the app is online, whichever screen is open. */
export function NoteDraftSync() {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const queryClient = useQueryClient();
  const store = useNoteDraftStore();
  const isOffline = useIsOffline();
  const reportRefusal = useEffectEvent(() => showError(t('records.notes.refusalAlert')));

  useEffect(() => {
    if (isOffline) {
      return;
    }
    return startNoteDraftSender(store, {
      onSaved: (recordId, note) => cacheSavedNote(queryClient, recordId, note),
      onRefused(recordId) {
        reportRefusal();
        void refetchNotes(queryClient, recordId);
      },
    });
  }, [isOffline, queryClient, store]);

  return null;
}
