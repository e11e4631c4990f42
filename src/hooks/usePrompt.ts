import { useCallback, useEffect, useRef, useState } from 'react';

import { navigationRef } from '../navigation/navigationRef';

/** The state of a yes-or-no sheet that callers await. Opening it again, or opening another screen, resolves to false. */
export function usePrompt<Request>() {
  const [request, setRequest] = useState<Request | null>(null);
  const resolveRef = useRef<((isAccepted: boolean) => void) | null>(null);

  const openPrompt = useCallback((nextRequest: Request) => {
    resolveRef.current?.(false);
    setRequest(nextRequest);
    return new Promise<boolean>((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  const closePrompt = useCallback((isAccepted: boolean) => {
    setRequest(null);
    resolveRef.current?.(isAccepted);
  }, []);

  useEffect(() => {
    if (!request) {
      return;
    }
    const routeKey = navigationRef.getCurrentRoute()?.key;
    return navigationRef.addListener('state', () => {
      if (navigationRef.getCurrentRoute()?.key !== routeKey) {
        closePrompt(false);
      }
    });
  }, [request, closePrompt]);

  return { request, openPrompt, closePrompt };
}
