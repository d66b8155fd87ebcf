import { useLayoutEffect, useMemo, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const PAGE_CHANGE_DISTANCE = 64;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
const FADE_DISTANCE = 400;
const TRANSITION = { duration: 180 };

interface PageSwipe {
  gesture: PanGesture;
  /** Follows the finger, and slides in each new page however it was chosen. */
  animatedStyle: AnimatedStyle<ViewStyle>;
}

/** A horizontal swipe between numbered pages. A vertical movement is left to the scroll view. */
export function usePageSwipe(page: number, onChangePage: (page: number) => void): PageSwipe {
  const offset = useSharedValue(0);
  const previousPageRef = useRef(page);

  useLayoutEffect(() => {
    offset.set(Math.sign(page - previousPageRef.current) * PAGE_CHANGE_DISTANCE);
    offset.set(withTiming(0, TRANSITION));
    previousPageRef.current = page;
  }, [page, offset]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('page-swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => offset.set(translationX))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
          offset.set(withTiming(0, TRANSITION));
          if (isCompleted && Math.abs(distance) >= PAGE_CHANGE_DISTANCE) {
            scheduleOnRN(onChangePage, page - Math.sign(distance));
          }
        }),
    [page, offset, onChangePage]
  );

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return { gesture, animatedStyle };
}
