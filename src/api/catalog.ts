import { useQuery } from '@tanstack/react-query';

import { api, queryRoots } from '.';

const CATALOG_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function useCatalog() {
  return useQuery({
    queryKey: queryRoots.catalog,
    queryFn: ({ signal }) => api.get('/catalog', { signal }),
    staleTime: CATALOG_STALE_TIME_MS,
  });
}
