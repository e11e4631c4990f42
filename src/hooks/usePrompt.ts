import { useCallback, useRef, useState } from 'react';

/** The state of a yes-or-no sheet that callers await. Opening it again resolves the earlier call to false. */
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

  return { request, openPrompt, closePrompt };
}
