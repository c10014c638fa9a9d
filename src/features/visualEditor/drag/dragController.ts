import { createRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { ChordLocation } from '../../../chart';
import { type AutoScroller, createAutoScroller } from './autoScroller';
import type { Point, Rect } from './geometry';
import { createHitTester, type DropTarget, type HitTester } from './hitTester';
import { createLayoutRegistry, type LayoutRegistry } from './layoutRegistry';
import { createLineWindow, type LineWindow } from './lineWindow';

export interface ChordItem {
  type: 'chord';
  /** In the user's notation. */
  label: string;
  /** In the song's notation. */
  content: string;
  /** Null for a chord from the palette. */
  source: ChordLocation | null;
}

export type DragItem = ChordItem | { type: 'section'; label: string; sectionIndex: number };

export interface Drag {
  item: DragItem;
  /** Relative to the viewport. */
  pointer: Point;
  scrollOffset: number;
  target: DropTarget | null;
}

/** Takes points relative to the window. */
export interface DragController {
  store: StoreApi<{ drag: Drag | null }>;
  registry: LayoutRegistry;
  lineWindow: LineWindow;
  viewportRef: RefObject<View | null>;
  scrollViewProps: AutoScroller['scrollViewProps'];
  /** Call it when lines have moved. */
  refreshLayout(): void;
  startDrag(item: DragItem, point: Point): void;
  moveDrag(point: Point): void;
  finishDrag(): Promise<void>;
  cancelDrag(): void;
}

interface DragSession {
  item: DragItem;
  startY: number;
  point: Point;
  /** Grows with vertical movement, so that a chord dragged sideways stays on its row. */
  caretOffset: number;
  viewport: Promise<Rect>;
  hitTester: HitTester;
  /** The result of the latest hit test, which the caret shows and a drop uses. */
  latestDrag?: Promise<Drag>;
}

const MAX_CARET_OFFSET_PT = 36;
const WINDOW_STEP_PT = 100;

function measureViewport(view: View): Promise<Rect> {
  return new Promise(resolve => {
    view.measure((_left, _top, width, height, x, y) => resolve({ x, y, width, height }));
  });
}

async function resolveDrag(session: DragSession, scrollOffset: number): Promise<Drag> {
  const { item, point, caretOffset, hitTester } = session;
  const viewport = await session.viewport;
  const pointer = { x: point.x - viewport.x, y: point.y - viewport.y };
  const drag = { item, pointer, scrollOffset };
  if (item.type === 'section') {
    const y = scrollOffset + Math.max(0, Math.min(viewport.height, pointer.y));
    return { ...drag, target: await hitTester.findSection({ x: pointer.x, y }, item.sectionIndex) };
  }
  if (pointer.y < 0 || pointer.y > viewport.height) return { ...drag, target: null };

  const y = scrollOffset + Math.max(0, pointer.y - caretOffset);
  return { ...drag, target: await hitTester.findCell({ x: pointer.x, y }) };
}

export function createDragController(
  onDrop: (item: DragItem, target: DropTarget) => void,
): DragController {
  const store = createStore<{ drag: Drag | null }>(() => ({ drag: null }));
  const registry = createLayoutRegistry();
  const viewportRef = createRef<View>();
  const lineWindow = createLineWindow(registry);
  const scroller = createAutoScroller(handleScroll, refreshLayout);
  let session: DragSession | null = null;
  let windowTop = 0;

  function refreshLayout(): void {
    windowTop = scroller.getOffset();
    const windowBottom = windowTop + scroller.getViewportHeight();
    void lineWindow.updateWindow(windowTop, windowBottom, session !== null);
    if (session) session.hitTester = createHitTester(registry);
  }

  function handleScroll(): void {
    if (Math.abs(scroller.getOffset() - windowTop) > WINDOW_STEP_PT) refreshLayout();
    void publishDrag();
  }

  async function publishDrag(): Promise<void> {
    const measuredSession = session;
    if (!measuredSession) return;
    measuredSession.latestDrag = resolveDrag(measuredSession, scroller.getOffset());
    const drag = await measuredSession.latestDrag;
    if (session !== measuredSession) return;
    scroller.trackPointer(drag.pointer.y);
    store.setState({ drag });
  }

  function startDrag(item: DragItem, point: Point): void {
    if (!viewportRef.current) return;
    const viewport = measureViewport(viewportRef.current);
    const hitTester = createHitTester(registry);
    session = { item, point, viewport, hitTester, startY: point.y, caretOffset: 0 };
    void publishDrag();
  }

  function moveDrag(point: Point): void {
    if (!session) return;
    const distanceY = Math.min(MAX_CARET_OFFSET_PT, Math.abs(point.y - session.startY));
    session.point = point;
    session.caretOffset = Math.max(session.caretOffset, distanceY);
    void publishDrag();
  }

  function cancelDrag(): void {
    session = null;
    scroller.stopScrolling();
    store.setState({ drag: null });
  }

  async function finishDrag(): Promise<void> {
    if (!session?.latestDrag) return;
    const { item, target } = await session.latestDrag;
    if (target) onDrop(item, target);
    cancelDrag();
  }

  const { scrollViewProps } = scroller;
  return {
    store,
    registry,
    lineWindow,
    refreshLayout,
    viewportRef,
    scrollViewProps,
    startDrag,
    moveDrag,
    finishDrag,
    cancelDrag,
  };
}
