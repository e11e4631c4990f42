import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

// Android cannot read a stored value above 2 MB, and a Turkish letter takes 2 bytes.
export const CACHE_MAX_LENGTH = 900_000;

const MAX_PAGE_COUNT = 3;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps a query's last data as a success, whatever happened to its last fetch. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
        : data,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Serializes the most recently updated queries that fit in `CACHE_MAX_LENGTH` characters. */
export function serializeQueryCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter((query) => client.timestamp - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(compactQuery);

  const queries: PersistedQuery[] = [];
  let remainingLength = CACHE_MAX_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
