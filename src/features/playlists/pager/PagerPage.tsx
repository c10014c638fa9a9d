import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface PagerPageProps extends PropsWithChildren {
  index: number;
  isCurrent: boolean;
  /** The fractional index of the page in view. */
  scrollIndex: SharedValue<number>;
  /** The range of mounted pages. The view stays inside it, so that it is never blank. */
  firstIndex: number;
  lastIndex: number;
}

export function PagerPage({
  index,
  isCurrent,
  scrollIndex,
  firstIndex,
  lastIndex,
  children,
}: PagerPageProps): ReactElement {
  // A percentage needs no measurement, so it is also right in the first frame after a rotation.
  const offsetStyle = useAnimatedStyle(() => {
    const pageOffset = index - clamp(scrollIndex.get(), firstIndex, lastIndex);
    return { transform: [{ translateX: `${pageOffset * 100}%` as const }] };
  });
  return (
    <Animated.View
      testID={isCurrent ? 'currentPage' : 'adjacentPage'}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}
