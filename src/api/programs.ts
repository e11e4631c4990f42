import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';

import { api, queryRoots, usePagedQuery, type Schema } from '.';

export type Program = Schema<'ProgramRead'>;
export type ProgramSummary = Schema<'ProgramSummary'>;
export type ProgramUpdate = Schema<'ProgramUpdate'>;
export type Meal = Schema<'ProgramMeal'>;

const LIST_KEY = [...queryRoots.programs, 'list'];

const createProgramQuery = (programId: string) =>
  queryOptions({
    queryKey: [...queryRoots.programs, 'detail', programId],
    queryFn: ({ signal }) => api.get('/programs/{program_id}', { path: { program_id: programId }, signal }),
  });

/** A client's assigned programs, or a dietitian's programs for `recordId`. */
export function useProgramList(recordId?: string) {
  return usePagedQuery({
    queryKey: [...LIST_KEY, recordId ?? null],
    fetchPage: (cursor, signal) => api.get('/programs', { query: { cursor, recordId }, signal }),
  });
}

/** Fetches nothing without a `programId`. */
export function useProgram(programId: string | undefined) {
  return useQuery({ ...createProgramQuery(programId ?? ''), enabled: programId !== undefined });
}

/** Caches the meals of each listed program, so that it opens offline without having been opened before. */
export function usePrefetchPrograms({ data, dataUpdatedAt }: ReturnType<typeof useProgramList>): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const { id, updatedAt } of data?.items ?? []) {
      const query = createProgramQuery(id);
      const isUnchanged = queryClient.getQueryData(query.queryKey)?.updatedAt === updatedAt;
      // An unchanged program is still refetched daily, because the persisted cache drops old entries.
      void queryClient.prefetchQuery({ ...query, staleTime: isUnchanged ? millisecondsInDay : 0 });
    }
  }, [data, dataUpdatedAt, queryClient]);
}

function useStoreProgram() {
  const queryClient = useQueryClient();
  return async (program: Program) => {
    const { queryKey } = createProgramQuery(program.id);
    // A fetch that started before the change would replace `program` with the previous version.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, program);
    void queryClient.invalidateQueries({ queryKey: LIST_KEY });
  };
}

/** Returns a function that resolves to the server's current version of a program. */
export function useFetchProgram() {
  const queryClient = useQueryClient();
  return (programId: string) => queryClient.fetchQuery({ ...createProgramQuery(programId), networkMode: 'always' });
}

export function useSaveProgram(programId: string) {
  return useMutation({
    mutationFn: (body: ProgramUpdate) => api.put('/programs/{program_id}', { path: { program_id: programId }, body }),
    onSuccess: useStoreProgram(),
  });
}

export function useArchiveProgram() {
  return useMutation({
    mutationFn: (programId: string) => api.post('/programs/{program_id}/archive', { path: { program_id: programId } }),
    onSuccess: useStoreProgram(),
  });
}

export function useDeleteProgram() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (programId: string) => api.delete('/programs/{program_id}', { path: { program_id: programId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LIST_KEY }),
  });
}
