import { useMutation } from '@tanstack/react-query';

import { useDevice } from '../device/DeviceContext';
import type { LocalFile } from '../device/types';
import { api, useInvalidateQueries } from '.';

const UPLOAD_TIMEOUT_MS = 60_000;

/** A `file` of null removes the photo. */
export function useSetPhoto() {
  const { files } = useDevice();
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: async (file: LocalFile | null) =>
      file
        ? api.put('/users/me/photo', { body: await files.createUploadBody(file), timeoutMs: UPLOAD_TIMEOUT_MS })
        : api.delete('/users/me/photo'),
    onSuccess() {
      void invalidate('dietitians');
    },
  });
}
