import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useSheetRegistry } from './SheetProvider';
import type { SheetProps } from './SheetView';

function OpenSheet(props: SheetProps) {
  const id = useId();
  const { showSheet, closeSheet } = useSheetRegistry();

  useLayoutEffect(() => {
    // Runs before the host mounts the content, so a field inside the sheet can still take the focus.
    Keyboard.dismiss();
    return () => closeSheet(id);
  }, [id, closeSheet]);

  useLayoutEffect(() => showSheet(id, props), [id, props, showSheet]);

  return null;
}

/** Drawn by `SheetHost`, above earlier sheets. It is hidden while another screen covers its own, and then returns. */
export function BottomSheet({ isVisible = true, ...props }: SheetProps & { isVisible?: boolean }) {
  const isScreenFocused = useIsFocused();
  return isVisible && isScreenFocused ? <OpenSheet {...props} /> : null;
}
