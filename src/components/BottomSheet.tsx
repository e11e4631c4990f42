import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, spacing } from '../theme';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { KeyboardSafeView } from './KeyboardSafeView';
import { Text } from './Text';

const ENTER_DURATION_MS = 220;
const ENTER_DISTANCE = 240;

interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onDismiss(): void;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  isFullHeight?: boolean;
  children?: ReactNode;
}

function SheetContent({
  title,
  subtitle,
  onDismiss,
  footer,
  isScrollable = true,
  isFullHeight,
  children,
}: SheetContentProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.value) * ENTER_DISTANCE }] }));
  const dismissSheet = useEffectEvent(onDismiss);

  useEffect(() => {
    progress.value = withTiming(1, { duration: ENTER_DURATION_MS, easing: Easing.out(Easing.cubic) });
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissSheet();
      return true;
    });
    return () => subscription.remove();
  }, [progress]);

  return (
    <KeyboardSafeView style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden accessible={false} onPress={() => onDismiss()} style={layout.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.sheet, isFullHeight && layout.fill, { paddingBottom: insets.bottom + spacing.lg }, sheetStyle]}
      >
        <View style={[layout.row, styles.header]}>
          <View style={layout.fill}>
            <Text variant="value" role="heading">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="bodySmall" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={onDismiss} />
        </View>
        {isScrollable ? (
          <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
        ) : (
          <View style={[styles.content, isFullHeight ? layout.fill : layout.shrink]}>{children}</View>
        )}
        {footer ? <View style={[layout.stackTight, styles.footer]}>{footer}</View> : null}
      </Animated.View>
    </KeyboardSafeView>
  );
}

/** A Portal, because iOS cannot present one native modal over a sibling. The sheet opened last is on top. */
export function BottomSheet({ isVisible = true, ...props }: SheetContentProps & { isVisible?: boolean }) {
  // Runs before the Portal mounts its content, so a field inside the sheet can still take the focus.
  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return isVisible ? (
    <Portal>
      <SheetContent {...props} />
    </Portal>
  ) : null;
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  header: { paddingLeft: spacing.screen, paddingRight: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.screen },
});
