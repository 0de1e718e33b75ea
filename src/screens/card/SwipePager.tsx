import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 20;
const PAGING_DISTANCE = 72;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;
/** The system's back gesture owns the left edge. */
const BACK_GESTURE_WIDTH = 24;
const RESISTANCE_AT_END = 0.2;
const FADE_DISTANCE = 400;
const SETTLE_TIMING = { duration: 180 };

interface SwipePagerProps {
  /** Undefined when there is no page on that side. */
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
  children: ReactNode;
}

/** Follows a horizontal swipe, and slides the next content in from the other side. */
export function SwipePager({ onPrevious, onNext, children }: SwipePagerProps) {
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId('card-swipe')
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasPage = translationX > 0 ? onPrevious : onNext;
      offset.set(translationX * (hasPage ? 1 : RESISTANCE_AT_END));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const direction = Math.sign(translationX);
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const showPage = direction > 0 ? onPrevious : onNext;
      if (isCompleted && showPage && distance * direction > PAGING_DISTANCE) {
        scheduleOnRN(showPage);
        offset.set(
          withSequence(
            withTiming(direction * FADE_DISTANCE, { duration: 90 }),
            withTiming(-direction * PAGING_DISTANCE, { duration: 0 }),
            withTiming(0, SETTLE_TIMING),
          ),
        );
      } else {
        offset.set(withTiming(0, SETTLE_TIMING));
      }
    });

  const pageStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.page, pageStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
