import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { SheetProps } from '../../components';
import type { MoveOffset, Sections } from './sectionEdits';
import { moveItem } from './sortableRows';

type OverlayName =
  'itemKey' | 'itemMenu' | 'songPicker' | 'sectionMenu' | 'renameSection' | 'deleteSection';

/** The sections being edited, and the overlays that all of their rows share. */
export interface SectionsEditor {
  sections: Sections;
  setSections: (sections: Sections) => void;
  /** Also announces the new position to screen readers. */
  moveItem: (itemId: string, offset: MoveOffset) => void;
  /** The id of the item or section for which an overlay was last opened. */
  targetId: string;
  openOverlay: (name: OverlayName, targetId: string) => void;
  getOverlayProps: (name: OverlayName) => SheetProps;
}

export function useSectionsEditor(initialSections: Sections): SectionsEditor {
  const { t } = useTranslation();
  const [sections, setSections] = useState(initialSections);
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  const [targetId, setTargetId] = useState('');

  function moveAndAnnounceItem(itemId: string, offset: MoveOffset): void {
    const movedSections = moveItem(sections, itemId, offset);
    setSections(movedSections);
    for (const { name, items } of movedSections) {
      const position = items.findIndex(item => item.id === itemId) + 1;
      if (position === 0) continue;
      AccessibilityInfo.announceForAccessibility(
        t('playlists.editor.moved', { section: name, position }),
      );
    }
  }

  function openOverlay(name: OverlayName, id: string): void {
    Keyboard.dismiss();
    setOverlayName(name);
    setTargetId(id);
  }

  return {
    sections,
    setSections,
    moveItem: moveAndAnnounceItem,
    targetId,
    openOverlay,
    getOverlayProps: name => ({
      isOpen: name === overlayName,
      onClose: () => setOverlayName(null),
    }),
  };
}
