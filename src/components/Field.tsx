import { useContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, layout, radius, sizes, spacing, typography } from '../theme';
import { ScrollIntoViewContext } from './FormScrollView';
import { Text } from './Text';

export interface FieldStateProps {
  error?: string;
  /** Each new non-zero value scrolls the field into view. `useForm` sets it on the first invalid field. */
  scrollRequestId?: number;
  style?: StyleProp<ViewStyle>;
}

interface FieldProps extends FieldStateProps {
  label?: string;
  hint?: string;
  counter?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({ label, hint, counter, error, scrollRequestId, isFocused, style, children }: FieldProps) {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const scrollToField = useEffectEvent(() => viewRef.current && scrollIntoView?.(viewRef.current));
  useAnnouncement(error && label ? `${label}: ${error}` : error);

  useEffect(() => {
    if (scrollRequestId) {
      scrollToField();
    }
  }, [scrollRequestId]);

  useEffect(() => {
    if (isFocused && viewRef.current) {
      scrollIntoView?.(viewRef.current);
    }
  }, [isFocused, scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <View style={layout.rowBetween}>
          <Text variant="label" style={layout.shrink}>
            {label}
          </Text>
          {counter ? (
            <Text variant="small" color="textSecondary">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
      {error || hint ? (
        <Text variant="caption" color={error ? 'danger' : 'textSecondary'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
});
