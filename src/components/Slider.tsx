import { type ReactElement, useState } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { SLIDER_THUMB_WIDTH, SliderTrack } from './SliderTrack';

interface SliderProps {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  /** Called with each new integer while the thumb moves. */
  onChange: (value: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a screen reader adjust a slider. `direction` is 1 for up and -1 for down. */
export function getStepActionProps(onStep: (direction: number) => void): AccessibilityProps {
  return {
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

/** Takes the width of its parent. A vertical drag is left to the enclosing scroll view. */
export function Slider({
  label,
  value,
  minimumValue,
  maximumValue,
  onChange,
}: SliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const range = maximumValue - minimumValue;

  function changeValue(unclampedValue: number): void {
    const nextValue = Math.min(maximumValue, Math.max(minimumValue, Math.round(unclampedValue)));
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  function moveThumb({ x }: { x: number }): void {
    const fraction = (x - SLIDER_THUMB_WIDTH / 2) / (width - SLIDER_THUMB_WIDTH);
    changeValue(minimumValue + fraction * range);
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-4, 4],
      failOffsetY: [-12, 12],
      onUpdate: moveThumb,
    }),
    useTapGesture({ disableReanimated: true, maxDistance: 8, onActivate: moveThumb }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={minimumValue}
        aria-valuemax={maximumValue}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        {...getStepActionProps(direction => changeValue(value + direction))}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <SliderTrack fraction={(value - minimumValue) / range} />
      </View>
    </GestureDetector>
  );
}
