import { useEffect, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

import { clampLevel, quantizeLevel, type SendLevel } from '../../platform/mixer';

interface FaderDragOptions extends SendLevel {
  /** The distance in points that the thumb moves from level 0 to level 1. */
  travelWidth: number;
  onChange: (level: number) => void;
}

interface FaderDrag {
  gesture: ReturnType<typeof usePanGesture>;
  /** Follows only the finger during a drag, and the mixer otherwise. */
  displayedLevel: number | null;
}

/** Changes the level by the distance dragged, so the position of a touch never sets it. */
export function useFaderDrag({
  level,
  isConfirmed,
  travelWidth,
  onChange,
}: FaderDragOptions): FaderDrag {
  const dragRef = useRef<{ level: number; translationX: number } | null>(null);
  const [draggedLevel, setDraggedLevel] = useState<number | null>(null);

  function endDrag(): void {
    dragRef.current = null;
    setDraggedLevel(null);
  }

  // A finger may rest on the fader through an outage, after which its level is stale.
  useEffect(() => {
    if (level === null) endDrag();
  }, [level]);

  function updateDrag({ translationX }: { translationX: number }): void {
    if (level === null || travelWidth <= 0) return;
    const drag = dragRef.current;
    if (!drag) {
      if (isConfirmed) dragRef.current = { level, translationX };
      return;
    }
    const nextLevel = clampLevel(drag.level + (translationX - drag.translationX) / travelWidth);
    dragRef.current = { level: nextLevel, translationX };
    const quantizedLevel = quantizeLevel(nextLevel);
    setDraggedLevel(quantizedLevel);
    if (quantizedLevel !== quantizeLevel(drag.level)) onChange(quantizedLevel);
  }

  const gesture = usePanGesture({
    enabled: level !== null,
    // With runOnJS the callbacks are still copied to the UI runtime, which freezes dragRef.
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetX: [-10, 10],
    failOffsetY: [-8, 8],
    onActivate: updateDrag,
    onUpdate: updateDrag,
    onFinalize: endDrag,
  });

  return { gesture, displayedLevel: level === null ? null : (draggedLevel ?? level) };
}
