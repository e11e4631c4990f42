import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { ScrollToTopOnTabPress } from './ScrollToTopOnTabPress';

/** Scrolls the nearest `FormScrollView` to a view. Its identity changes when the keyboard resizes the viewport. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

interface FormScrollViewProps extends Pick<ScrollViewProps, 'style' | 'refreshControl'> {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormScrollView({ contentStyle, children, ...props }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const scrollIntoView = useCallback(
    (view: View) => {
      if (!contentRef.current || viewportHeight === 0) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + spacing.lg - viewportHeight;
        const maxOffset = top - spacing.lg;
        const y = Math.max(0, Math.min(Math.max(scrollOffset.current, minOffset), maxOffset));
        scrollViewRef.current?.scrollTo({ y });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      scrollEventThrottle={32}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
      {...props}
    >
      <ScrollToTopOnTabPress scrollRef={scrollViewRef} />
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
