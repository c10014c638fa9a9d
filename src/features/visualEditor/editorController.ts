import { createStore, type StoreApi } from 'zustand';

import {
  type ChordLocation,
  type ChordPosition,
  insertChord,
  moveChord,
  moveSection,
} from '../../chart';
import { type ChordItem, createDragController, type DragController } from './drag/dragController';

export type EditorSheet =
  | { type: 'chord'; location: ChordLocation }
  | { type: 'newChord' }
  | { type: 'sectionMenu' | 'sectionName' | 'lyrics'; sectionIndex: number };

interface EditorState {
  /** The tapped cell, which receives the next tapped chord. */
  selection: ChordPosition | null;
  /** The tapped chord, which goes to the next tapped cell. */
  pendingChord: ChordItem | null;
  /** Stays set while the sheet closes. */
  sheet: EditorSheet | null;
  isSheetOpen: boolean;
}

/** Has a constant identity, so that an edit renders only the lines that it changes. */
export interface EditorController {
  store: StoreApi<EditorState>;
  drag: DragController;
  editBody(getEditedBody: (body: string) => string): void;
  selectCell(position: ChordPosition): void;
  selectChord(chord: ChordItem): void;
  clearSelection(): void;
  openSheet(sheet: EditorSheet): void;
  closeSheet(): void;
}

export function createEditorController(
  editBody: EditorController['editBody'],
  onDrop: () => void,
): EditorController {
  const store = createStore<EditorState>(() => ({
    selection: null,
    pendingChord: null,
    sheet: null,
    isSheetOpen: false,
  }));
  const clearSelection = (): void => store.setState({ selection: null, pendingChord: null });

  function writeChord({ source, content }: ChordItem, position: ChordPosition): void {
    clearSelection();
    editBody(body =>
      source ? moveChord(body, source, position) : insertChord(body, position, content),
    );
  }

  const drag = createDragController((item, target) => {
    if (item.type === 'chord' && target.type === 'cell') writeChord(item, target.position);
    if (item.type === 'section' && target.type === 'section') {
      editBody(body => moveSection(body, item.sectionIndex, target.sectionIndex));
    }
    onDrop();
  });

  return {
    store,
    drag,
    editBody,
    clearSelection,
    selectCell(position) {
      const { pendingChord, selection } = store.getState();
      const isSelected = JSON.stringify(selection) === JSON.stringify(position);
      if (pendingChord) writeChord(pendingChord, position);
      else store.setState({ selection: isSelected ? null : position });
    },
    selectChord(chord) {
      const { selection } = store.getState();
      if (selection && !chord.source) writeChord(chord, selection);
      else store.setState({ selection: null, pendingChord: chord });
    },
    openSheet: sheet => store.setState({ sheet, isSheetOpen: true }),
    closeSheet: () => store.setState({ isSheetOpen: false }),
  };
}
