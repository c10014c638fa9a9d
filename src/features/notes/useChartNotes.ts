import { useEffect, useMemo, useRef } from 'react';

import type { Note } from '../../api';
import type { Chart } from '../../chart';
import { useNoteSheets, useSongNotes } from './contexts';
import { type AnchoredNotes, anchorNotes, getAnchorTexts } from './noteAnchors';
import { type DisplayedSong, listNoteLines } from './noteTargets';

export interface ChartNotes extends AnchoredNotes {
  canAddNote: (lineIndex: number) => boolean;
  /** Opens `note`, or a new note if it is absent. `lineIndex` is null among the song's notes. */
  openNote: (lineIndex: number | null, note?: Note) => void;
}

/** The result keeps its identity when `options` change, so a key tap renders no note again. */
export function useChartNotes(chart: Chart, { song, options }: DisplayedSong): ChartNotes {
  const notes = useSongNotes(song.id);
  const { openNoteEditor } = useNoteSheets();
  const optionsRef = useRef(options);

  useEffect(() => {
    optionsRef.current = options;
  }, [options]);

  return useMemo(() => {
    const anchorTexts = getAnchorTexts(chart, song.key);
    return {
      ...anchorNotes(notes, anchorTexts),
      canAddNote: lineIndex => anchorTexts.has(lineIndex),
      openNote: (lineIndex, note) => {
        const lines = listNoteLines({ song, options: optionsRef.current });
        const line = lines.find(candidate => candidate.lineIndex === lineIndex);
        openNoteEditor({ songId: song.id, line, note });
      },
    };
  }, [chart, notes, openNoteEditor, song]);
}
