import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOffline } from '../offline/connectivity';
import { colors } from '../theme';

/** Spins only for a pull, not for background refetches. Offline, a refetch would stay paused, so none starts. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && !isOffline}
        onRefresh={isOffline ? undefined : refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.raised}
      />
    )
  );
}
