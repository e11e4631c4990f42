import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { layout } from '../theme';
import { SheetView, type SheetProps } from './SheetView';

interface Sheet {
  id: string;
  props: SheetProps;
  isClosing: boolean;
}

interface SheetRegistry {
  /** Adds a sheet above the others, or replaces the props of the sheet with this `id`. */
  showSheet(id: string, props: SheetProps): void;
  /** The sheet keeps its last props until it has slid out. */
  closeSheet(id: string): void;
  removeSheet(id: string): void;
}

const SheetRegistryContext = createContext<SheetRegistry | null>(null);
const SheetsContext = createContext<Sheet[]>([]);

export function useSheetRegistry(): SheetRegistry {
  return useRequiredContext(SheetRegistryContext, 'SheetRegistryContext');
}

/**
 * Holds the open sheets. iOS cannot present one native modal over a sibling, and Paper's `Portal` can neither animate
 * its content out nor hide what it covers from a screen reader.
 */
export function SheetProvider({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  const [sheets, setSheets] = useState<Sheet[]>([]);

  const registry = useMemo<SheetRegistry>(() => {
    function showSheet(id: string, props: SheetProps) {
      const shownSheet = { id, props, isClosing: false };
      setSheets((previous) =>
        previous.some((sheet) => sheet.id === id)
          ? previous.map((sheet) => (sheet.id === id ? shownSheet : sheet))
          : [...previous, shownSheet],
      );
    }
    const startClosing = (id: string) =>
      setSheets((previous) => previous.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)));
    const removeSheet = (id: string) => setSheets((previous) => previous.filter((sheet) => sheet.id !== id));
    return { showSheet, removeSheet, closeSheet: isMotionReduced ? removeSheet : startClosing };
  }, [isMotionReduced]);

  return (
    <SheetRegistryContext value={registry}>
      <SheetsContext value={sheets}>{children}</SheetsContext>
    </SheetRegistryContext>
  );
}

function Layer({ isActive, ...props }: ViewProps & { isActive: boolean }) {
  return (
    <View
      // A flattened view would move its native children to a new parent whenever `isActive` changes.
      collapsable={false}
      accessibilityElementsHidden={!isActive}
      importantForAccessibility={isActive ? 'auto' : 'no-hide-descendants'}
      {...props}
    />
  );
}

/** Draws the open sheets over `children`. A sheet's content sees only the providers above this component. */
export function SheetHost({ children }: { children: ReactNode }) {
  const { removeSheet } = useSheetRegistry();
  const sheets = useContext(SheetsContext);
  const topSheet = sheets.filter(({ isClosing }) => !isClosing).pop();

  return (
    <>
      <Layer isActive={!topSheet} style={layout.fill}>
        {children}
      </Layer>
      {sheets.map(({ id, props, isClosing }) => (
        <Layer key={id} isActive={id === topSheet?.id} style={[StyleSheet.absoluteFill, isClosing && styles.closing]}>
          <SheetView {...props} isClosing={isClosing} onClosed={() => removeSheet(id)} />
        </Layer>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});
