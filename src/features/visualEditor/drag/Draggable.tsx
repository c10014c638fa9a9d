import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  type PanGestureConfig,
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';

import { usePlatform } from '../../../platform';
import { opacities } from '../../../theme';
import { useEditor } from '../contexts';
import type { DragItem } from './dragController';

// Below the distance at which a native scroll view takes the touch and cancels the gesture.
const DRAG_THRESHOLD_PT = 6;
const DRAG_RANGE: [number, number] = [-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT];
const LONG_PRESS_MS = 220;
// The release that ends a drag can also be reported as a press.
const PRESS_SUPPRESSION_MS = 150;

const ACTIVATIONS = {
  horizontal: { activeOffsetX: DRAG_RANGE },
  vertical: { activeOffsetY: DRAG_RANGE },
} satisfies Record<string, PanGestureConfig>;

interface DraggableProps extends PropsWithChildren {
  label: string;
  /** Movement on this axis drags at once. The other axis scrolls, except after a long press. */
  axis: keyof typeof ACTIVATIONS;
  getItem: () => DragItem;
  /** Must offer what the drag does, for screen readers. */
  onPress: () => void;
  /** The drag leaves the button in its position, so the button is not dimmed. */
  dragsCopy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button that can also be dragged. */
export function Draggable({
  label,
  axis,
  getItem,
  onPress,
  dragsCopy = false,
  style,
  children,
}: DraggableProps): ReactElement {
  const { drag } = useEditor();
  const { haptics } = usePlatform();
  const [isDragging, setIsDragging] = useState(false);
  const gestureRef = useRef({ hasMoved: false, endTimeMs: 0 });

  function createPanConfig(isLongPress: boolean): PanGestureConfig {
    return {
      ...(isLongPress ? { activateAfterLongPress: LONG_PRESS_MS } : ACTIVATIONS[axis]),
      // As worklets, the callbacks would be copied to the UI runtime, which freezes gestureRef.
      disableReanimated: true,
      onActivate: event => {
        gestureRef.current = { hasMoved: !isLongPress, endTimeMs: Infinity };
        setIsDragging(true);
        haptics.trigger('impact');
        drag.startDrag(getItem(), { x: event.absoluteX, y: event.absoluteY });
      },
      onUpdate: event => {
        const distance = Math.hypot(event.translationX, event.translationY);
        gestureRef.current.hasMoved ||= distance > DRAG_THRESHOLD_PT;
        drag.moveDrag({ x: event.absoluteX, y: event.absoluteY });
      },
      onDeactivate: ({ canceled }) => {
        const { hasMoved } = gestureRef.current;
        gestureRef.current.endTimeMs = Date.now();
        setIsDragging(false);
        if (hasMoved && !canceled) void drag.finishDrag();
        else drag.cancelDrag();
        if (!hasMoved && !canceled) onPress();
      },
    };
  }
  const gesture = useCompetingGestures(
    usePanGesture(createPanConfig(false)),
    usePanGesture(createPanConfig(true)),
  );

  function handlePress(): void {
    if (Date.now() > gestureRef.current.endTimeMs + PRESS_SUPPRESSION_MS) onPress();
  }

  return (
    <GestureDetector gesture={gesture} touchAction={axis === 'vertical' ? 'pan-x' : 'none'}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={handlePress}
        style={({ pressed }) => [
          style,
          pressed && !isDragging && styles.pressed,
          isDragging && !dragsCopy && styles.dragging,
        ]}
      >
        {children}
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  dragging: { opacity: opacities.disabled },
});
