import { useMutation, useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { api, queryRoots, usePagedQuery, type Schema } from '.';

export type Note = Schema<'NoteRead'>;

type NotePages = InfiniteData<{ items: Note[] }>;

const getNotesKey = (recordId: string) => [...queryRoots.records, 'notes', recordId];

export function useNotes(recordId: string) {
  return usePagedQuery({
    queryKey: getNotesKey(recordId),
    fetchPage: (cursor, signal) =>
      api.get('/records/{record_id}/notes', { path: { record_id: recordId }, query: { cursor }, signal }),
  });
}

export async function refetchNotes(queryClient: QueryClient, recordId: string): Promise<void> {
  const queryKey = getNotesKey(recordId);
  // Invalidation alone would wait for a first fetch that started before the change, and keep its result.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Updates the cached timeline before its refetch, so that it is right even if the connection drops now. */
function updateCachedNotes(
  queryClient: QueryClient,
  recordId: string,
  updateItems: (items: Note[], pageIndex: number) => Note[],
) {
  const queryKey = getNotesKey(recordId);
  queryClient.setQueryData<NotePages>(
    queryKey,
    (data) =>
      data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })) },
  );
  void refetchNotes(queryClient, recordId);
}

export function cacheSavedNote(queryClient: QueryClient, recordId: string, note: Note): void {
  const cachedPages = queryClient.getQueryData<NotePages>(getNotesKey(recordId))?.pages;
  const isCached = cachedPages?.some((page) => page.items.some(({ id }) => id === note.id));
  updateCachedNotes(queryClient, recordId, (items, pageIndex) =>
    !isCached && pageIndex === 0 ? [note, ...items] : items.map((item) => (item.id === note.id ? note : item)),
  );
}

export function useDeleteNote(recordId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (noteId: string) =>
      api.delete('/records/{record_id}/notes/{note_id}', { path: { record_id: recordId, note_id: noteId } }),
    onSuccess: (_, noteId) =>
      updateCachedNotes(queryClient, recordId, (items) => items.filter(({ id }) => id !== noteId)),
  });
}
