import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { colors, layout, spacing } from '../theme';
import { FLOATING_BUTTON_DIAMETER } from './Fab';
import { FormScrollView } from './FormScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useSnackbarClearance } from './SnackbarProvider';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header; null removes it. */
  header?: ReactNode;
  /** Pinned between the header and the content. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** False when the content scrolls by itself. It then gets no padding: see `useScreenContentStyle`. */
  isScrollable?: boolean;
  onRefresh?(): Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const ContentBottomPaddingContext = createContext(0);

/** Padding and gap for the content of a list inside a `Screen`, clear of the tab bar and the floating button. */
export function useScreenContentStyle(): StyleProp<ViewStyle> {
  return [styles.content, { paddingBottom: useContext(ContentBottomPaddingContext) }];
}

export function Screen({
  header,
  toolbar,
  footer,
  fab,
  isScrollable = true,
  onRefresh,
  contentStyle,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const fabHeight = fab ? FLOATING_BUTTON_DIAMETER + spacing.md : 0;
  const paddingBottom = spacing.screen + (footer ? 0 : bottomInset) + fabHeight;
  useSnackbarClearance((footer ? footerHeight : bottomInset) + fabHeight);

  return (
    <KeyboardSafeView style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      {header !== null && <View style={styles.bar}>{header ?? <ScreenHeader {...headerProps} />}</View>}
      <OfflineBanner />
      {toolbar ? <View style={[styles.bar, layout.stackTight]}>{toolbar}</View> : null}
      <ContentBottomPaddingContext value={paddingBottom}>
        {isScrollable ? (
          <FormScrollView
            style={layout.fill}
            refreshControl={refreshControl}
            contentStyle={[styles.content, { paddingBottom }, contentStyle]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[layout.fill, contentStyle]}>{children}</View>
        )}
      </ContentBottomPaddingContext>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </View>
      ) : null}
      {fab}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.inset,
  },
});
