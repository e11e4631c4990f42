import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 16;
const VERTICAL_TOLERANCE = 16;
const SWIPE_DISTANCE = 48;
const DRAG_RATIO = 0.3;

interface WeekSwipeAreaProps {
  /** `weekCount` is 1 for a swipe to the left, and -1 for a swipe to the right. */
  onSwipe(weekCount: number): void;
  children: ReactNode;
}

export function WeekSwipeArea({ onSwipe, children }: WeekSwipeAreaProps) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    runOnJS: true,
    onUpdate({ translationX }) {
      offset.value = translationX * DRAG_RATIO;
    },
    onDeactivate({ translationX }) {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
        // The new week slides in from the opposite edge.
        offset.value = -translationX * DRAG_RATIO;
      }
      offset.value = withTiming(0);
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View collapsable={false} style={offsetStyle}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
