export { queryRoots, type QueryRoot } from '../constants/queryRoots';
export { ApiError, hasErrorCode, type ApiErrorCode } from './ApiError';
export { api, resolveApiUrl } from './client';
export { getErrorMessage, getFieldErrors } from './errorMessages';
export { useInvalidateQueries, usePagedQuery } from './queries';
export { getServerNow, useNow } from './serverClock';
export type { QueryParameters, Schema } from './types';
