import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { hasErrorCode } from '../api/ApiError';
import { api, subscribeToApiErrors } from '../api/client';
import type { Network, Unsubscribe } from '../device/types';

const PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 5000;

function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout');
}

/**
 * Keeps React Query's online state true only while the phone has a network and the server answers. A request that
 * gets no answer starts health probes, which repeat until one is answered.
 */
export function monitorConnectivity(network: Network): Unsubscribe {
  const abortController = new AbortController();
  let hasNetwork = true;
  let isServerReachable = true;
  let isProbing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  const publishState = () => onlineManager.setOnline(hasNetwork && isServerReachable);

  async function probeServer() {
    if (isProbing) {
      return;
    }
    clearTimeout(probeTimer);
    isProbing = true;
    isServerReachable = await api.get('/health', { signal: abortController.signal, timeoutMs: PROBE_TIMEOUT_MS }).then(
      () => true,
      (error) => !isConnectionError(error),
    );
    isProbing = false;
    if (abortController.signal.aborted) {
      return;
    }
    publishState();
    if (hasNetwork && !isServerReachable) {
      probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
    }
  }

  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    hasNetwork = isConnected;
    publishState();
    if (hasNetwork && !isServerReachable) {
      probeServer();
    }
  });
  const unsubscribeFromErrors = subscribeToApiErrors((error) => {
    if (isConnectionError(error)) {
      probeServer();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    abortController.abort();
    clearTimeout(probeTimer);
    unsubscribeFromNetwork();
    unsubscribeFromErrors();
    appStateSubscription.remove();
  };
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => !onlineManager.isOnline());
}
