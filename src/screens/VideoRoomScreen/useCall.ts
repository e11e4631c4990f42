import { useCallback, useEffect, useState } from 'react';

import { hasErrorCode } from '../../api';
import { fetchJoinUrl } from '../../api/rooms';
import { useDevice } from '../../device/DeviceContext';
import type { Permissions } from '../../device/types';

export const PREPARING_RETRY_DELAY_MS = 5000;
export const LOAD_TIMEOUT_MS = 30_000;

export type CallState =
  | { status: 'connecting' | 'denied' | 'preparing' | 'notOpen' }
  | { status: 'loading' | 'active'; url: string }
  | { status: 'failed'; error?: unknown };

async function requestCall(permissions: Permissions, appointmentId: string): Promise<CallState> {
  try {
    return (await permissions.requestCallPermissions())
      ? { status: 'loading', url: await fetchJoinUrl(appointmentId) }
      : { status: 'denied' };
  } catch (error) {
    if (hasErrorCode(error, 'room_not_ready')) {
      return { status: 'preparing' };
    }
    return hasErrorCode(error, 'join_window_closed', 'not_found') ? { status: 'notOpen' } : { status: 'failed', error };
  }
}

export function useCall(appointmentId: string) {
  const { permissions } = useDevice();
  const [state, setState] = useState<CallState>({ status: 'connecting' });
  const handleError = useCallback(() => setState({ status: 'failed' }), []);

  useEffect(() => {
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function connect() {
      const nextState = await requestCall(permissions, appointmentId);
      if (isCurrent) {
        setState(nextState);
      }
    }

    if (state.status === 'connecting') {
      void connect();
    } else if (state.status === 'preparing') {
      timer = setTimeout(connect, PREPARING_RETRY_DELAY_MS);
    } else if (state.status === 'loading') {
      timer = setTimeout(handleError, LOAD_TIMEOUT_MS);
    }
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [state, permissions, appointmentId, handleError]);

  return {
    state,
    handleError,
    handleLoad: () =>
      setState((current) => (current.status === 'loading' ? { ...current, status: 'active' } : current)),
    /** The page drops the token from its URL, so it cannot reload: this unmounts it and fetches the URL again. */
    reconnect: () => setState({ status: 'connecting' }),
  };
}
