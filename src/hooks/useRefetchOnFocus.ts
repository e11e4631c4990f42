import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Refetches when the user returns to a screen that stayed mounted. `refetch` must keep its identity. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const hasBeenFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocusedRef.current) {
        refetch();
      }
      hasBeenFocusedRef.current = true;
    }, [refetch]),
  );
}
