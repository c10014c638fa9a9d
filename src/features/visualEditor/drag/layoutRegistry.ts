import { createRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { ChordPosition, LineCell } from '../../../chart';
import type { Rect } from './geometry';

/** The mounted views of one kind, each with what it shows. */
export type ViewMap<Value> = Map<View, Value>;

export interface RegisteredLine extends Pick<ChordPosition, 'lineIndex' | 'isNewLine'> {
  cells: ViewMap<LineCell>;
}

export interface LayoutRegistry {
  /** Every rectangle is relative to this view, so scrolling changes none. */
  contentRef: RefObject<View | null>;
  lines: ViewMap<RegisteredLine>;
  /** The index of each section that can move. */
  sections: ViewMap<number>;
}

interface MeasuredView<Value> {
  value: Value;
  rect: Rect;
}

export function createLayoutRegistry(): LayoutRegistry {
  return { contentRef: createRef(), lines: new Map(), sections: new Map() };
}

/** Returns a ref callback that keeps its view in `views` while it is mounted. */
export function createViewRef<Value>(
  views: ViewMap<Value>,
  value: Value,
): (view: View | null) => void {
  let mountedView: View | null = null;
  return view => {
    if (mountedView) views.delete(mountedView);
    if (view) views.set(view, value);
    mountedView = view;
  };
}

export function getCellPosition(line: RegisteredLine, cell: LineCell): ChordPosition {
  const { lineIndex, isNewLine } = line;
  return { lineIndex, isNewLine, offset: cell.offset, chordIndex: cell.chordIndex };
}

export async function measureViews<Value>(
  views: ViewMap<Value>,
  content: View | null,
): Promise<MeasuredView<Value>[]> {
  if (!content) return [];
  const measurements = Array.from(
    views,
    ([view, value]) =>
      new Promise<MeasuredView<Value>[]>(resolve => {
        view.measureLayout(
          content,
          // Rounding gives the cells of one row the same vertical distance from a point.
          (x, y, width, height) =>
            resolve([{ value, rect: { x, y: Math.round(y), width, height: Math.round(height) } }]),
          () => resolve([]),
        );
      }),
  );
  return (await Promise.all(measurements)).flat();
}
