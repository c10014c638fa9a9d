import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SectionRange } from '../../../chart';
import { useEditor } from '../contexts';
import { ChordSheet } from './ChordSheet';
import { NewChordSheet } from './NewChordSheet';
import { SectionSheets } from './SectionSheets';

interface EditorSheetsProps {
  body: string;
  songKey: string;
  sections: SectionRange[];
}

export function EditorSheets({ body, songKey, sections }: EditorSheetsProps): ReactElement | null {
  const { sheet, isSheetOpen } = useStore(useEditor().store);
  if (!sheet) return null;
  if (sheet.type === 'newChord') return <NewChordSheet songKey={songKey} isOpen={isSheetOpen} />;
  if (sheet.type === 'chord') {
    return (
      <ChordSheet body={body} songKey={songKey} location={sheet.location} isOpen={isSheetOpen} />
    );
  }
  return (
    <SectionSheets
      body={body}
      sections={sections}
      sectionIndex={sheet.sectionIndex}
      openType={isSheetOpen ? sheet.type : undefined}
    />
  );
}
