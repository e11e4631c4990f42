import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, usePagedQuery, type Schema } from '.';

export type ClientRecord = Schema<'RecordRead'>;
export type RecordSummary = Schema<'RecordSummary'>;
export type Measurement = Schema<'MeasurementRead'>;

/** Large, so that the persisted cache holds a whole practice in a few pages. */
const LIST_PAGE_SIZE = 100;

const getRecordKey = (recordId: string) => [...queryRoots.records, 'detail', recordId];

export function useRecordList(nameQuery: string) {
  return usePagedQuery({
    queryKey: [...queryRoots.records, 'list', nameQuery],
    keepsPreviousData: true,
    fetchPage: (cursor, signal) => api.get('/records', { query: { cursor, nameQuery, limit: LIST_PAGE_SIZE }, signal }),
  });
}

export function useRecord(recordId: string) {
  return useQuery({
    queryKey: getRecordKey(recordId),
    queryFn: ({ signal }) => api.get('/records/{record_id}', { path: { record_id: recordId }, signal }),
  });
}

export function useUpdateRecord(recordId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'RecordUpdate'>) =>
      api.put('/records/{record_id}', { path: { record_id: recordId }, body }),
    onSuccess: (record) => queryClient.setQueryData(getRecordKey(recordId), record),
  });
}

export function useSaveMeasurement(recordId: string, { isNew }: { isNew: boolean }) {
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: ({ id, ...values }: Measurement) =>
      isNew
        ? api.post('/records/{record_id}/measurements', { path: { record_id: recordId }, body: { id, ...values } })
        : api.put('/records/{record_id}/measurements/{measurement_id}', {
            path: { record_id: recordId, measurement_id: id },
            body: values,
          }),
    onSuccess: () => invalidate('records'),
  });
}

export function useDeleteMeasurement(recordId: string) {
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: (measurementId: string) =>
      api.delete('/records/{record_id}/measurements/{measurement_id}', {
        path: { record_id: recordId, measurement_id: measurementId },
      }),
    onSuccess: () => invalidate('records'),
  });
}
