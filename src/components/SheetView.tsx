import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, spacing } from '../theme';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { KeyboardSafeView } from './KeyboardSafeView';
import { Text } from './Text';

const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 180, easing: Easing.in(Easing.quad) };

export interface SheetProps {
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

interface SheetViewProps extends SheetProps {
  isClosing: boolean;
  /** Called when the sheet has slid out. */
  onClosed(): void;
}

export function SheetView({
  title,
  subtitle,
  onDismiss,
  footer,
  isScrollable = true,
  isFullHeight,
  isClosing,
  onClosed,
  children,
}: SheetViewProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${(1 - progress.value) * 100}%` }] }));
  const dismissSheet = useEffectEvent(() => onDismiss());
  const reportClosed = useEffectEvent(onClosed);

  useEffect(() => {
    if (isClosing) {
      progress.value = withTiming(0, EXIT_TIMING);
      const timer = setTimeout(() => reportClosed(), EXIT_TIMING.duration);
      return () => clearTimeout(timer);
    }
    progress.value = withTiming(1, ENTER_TIMING);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isClosing, progress]);

  return (
    <KeyboardSafeView style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden accessible={false} onPress={() => onDismiss()} style={layout.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={() => onDismiss()}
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
