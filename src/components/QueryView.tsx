import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api/ApiError';
import { useIsOffline } from '../offline/connectivity';
import { EmptyState, ErrorState } from './EmptyState';
import { SkeletonGroup, SkeletonRows } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the data, cached or fresh. Without any it renders the offline, error or loading state. */
export function QueryView<Data>({ query, skeleton = <SkeletonRows />, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  // A cached copy of a resource that the server has since removed must not stay on screen.
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) {
    return children(query.data);
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.loadFailed')}
        message={t('common.offline.noCache')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
