import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../api/errorMessages';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { layout, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { KeyboardSafeView } from './KeyboardSafeView';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 3500;
const ERROR_DURATION_MS = 6000;

interface SnackbarAction {
  label: string;
  onPress(): void;
}

interface SnackbarApi {
  showMessage(text: string, action?: SnackbarAction): void;
  /** Takes a caught error, or a message that is already translated. */
  showError(error: unknown): void;
}

interface Message {
  id: number;
  text: string;
  isError: boolean;
  action?: SnackbarAction;
}

const SnackbarContext = createContext<SnackbarApi | null>(null);
const CoveredHeightContext = createContext<((height: number) => void) | null>(null);

export function useSnackbar(): SnackbarApi {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

/** Keeps the snackbar above the lowest `coveredHeight` points of the window while the calling screen is focused. */
export function useSnackbarClearance(coveredHeight: number): void {
  const setCoveredHeight = useRequiredContext(CoveredHeightContext, 'CoveredHeightContext');
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (isScreenFocused) {
      setCoveredHeight(coveredHeight);
    }
  }, [isScreenFocused, coveredHeight, setCoveredHeight]);
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<Message | null>(null);
  const [coveredHeight, setCoveredHeight] = useState(0);
  // The minimum also clears the button of an open sheet.
  const paddingBottom = Math.max(coveredHeight, insets.bottom + sizes.tabBar) + spacing.sm;

  const snackbarApi = useMemo<SnackbarApi>(() => {
    function showSnackbar(content: Omit<Message, 'id'>) {
      AccessibilityInfo.announceForAccessibility(content.text);
      setMessage((previous) => ({ ...content, id: (previous?.id ?? 0) + 1 }));
    }
    return {
      showMessage: (text, action) => showSnackbar({ text, action, isError: false }),
      showError: (error) =>
        showSnackbar({ text: typeof error === 'string' ? error : getErrorMessage(error), isError: true }),
    };
  }, []);

  return (
    <SnackbarContext value={snackbarApi}>
      <CoveredHeightContext value={setCoveredHeight}>{children}</CoveredHeightContext>
      <KeyboardSafeView style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={[layout.fill, styles.overlay]}>
          {message && (
            <Snackbar
              key={message.id}
              visible
              action={message.action}
              duration={message.isError || message.action ? ERROR_DURATION_MS : MESSAGE_DURATION_MS}
              onDismiss={() => setMessage(null)}
              wrapperStyle={[styles.wrapper, { paddingBottom }]}
              style={styles.snackbar}
            >
              <View style={layout.row}>
                <Icon
                  name={message.isError ? 'alert-circle' : 'check-circle'}
                  color={message.isError ? 'danger' : 'primary'}
                />
                <Text variant="bodySmall" style={layout.fill}>
                  {message.text}
                </Text>
              </View>
            </Snackbar>
          )}
        </View>
      </KeyboardSafeView>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  wrapper: { paddingHorizontal: spacing.md },
  snackbar: { borderRadius: radius.field },
});
