import { useMutation } from '@tanstack/react-query';

import { api, useInvalidateQueries } from '.';
import { useDevice } from '../device/DeviceContext';
import type { LocalFile } from '../device/types';

const TRANSFER_TIMEOUT_MS = 60_000;

/** The server keeps a dietitian's latest export of each program and of each month's report. */
export type StoredPdfSubject = { programId: string } | { month: string };

export function downloadStoredPdf(subject: StoredPdfSubject): Promise<Uint8Array> {
  const timeoutMs = TRANSFER_TIMEOUT_MS;
  return 'month' in subject
    ? api.download('/files/reports/{month}/pdf', { path: subject, timeoutMs })
    : api.download('/files/programs/{program_id}/pdf', { path: { program_id: subject.programId }, timeoutMs });
}

export function useUploadPdf() {
  const { files } = useDevice();
  const invalidate = useInvalidateQueries();
  return useMutation({
    async mutationFn({ subject, file }: { subject: StoredPdfSubject; file: LocalFile }) {
      const options = { body: await files.createUploadBody(file), timeoutMs: TRANSFER_TIMEOUT_MS };
      return 'month' in subject
        ? api.put('/files/reports/{month}/pdf', { path: subject, ...options })
        : api.put('/files/programs/{program_id}/pdf', { path: { program_id: subject.programId }, ...options });
    },
    onSuccess: (_response, { subject }) => invalidate('month' in subject ? 'reports' : 'programs'),
  });
}
