import { useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { timings } from '../../../theme';

export interface AnimatedScroll {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  /** `onFinish` is not called for an animation that is stopped or replaced. */
  animateScroll: (startOffset: number, endOffset: number, onFinish: () => void) => void;
  stopScroll: () => void;
}

/** Scrolls on the UI thread, in a fixed time for any distance. */
export function useAnimatedScroll(): AnimatedScroll {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue<number | null>(null);

  useAnimatedReaction(
    () => offset.get(),
    y => {
      if (y !== null) scrollTo(scrollViewRef, 0, y, false);
    },
  );

  return useMemo(
    () => ({
      scrollViewRef,
      animateScroll: (startOffset, endOffset, onFinish) => {
        offset.set(startOffset);
        offset.set(
          withTiming(endOffset, timings.medium, isFinished => {
            if (isFinished) scheduleOnRN(onFinish);
          }),
        );
      },
      stopScroll: () => offset.set(null),
    }),
    [offset, scrollViewRef],
  );
}
