import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';

import { useValueWhileOpen } from '../../components';
import { NoteSheetsContext } from './contexts';
import { NoteEditorSheet } from './NoteEditorSheet';
import type { DisplayedSong, NoteTarget } from './noteTargets';
import { SongNotesSheet } from './SongNotesSheet';

/** Holds the note sheets above the charts, so a draft survives the leader's change of song. */
export function NoteSheetsProvider({ children }: PropsWithChildren): ReactElement {
  const [target, setTarget] = useState<NoteTarget | null>(null);
  const [listedSong, setListedSong] = useState<DisplayedSong | null>(null);
  const visibleSong = useValueWhileOpen(listedSong !== null, listedSong);
  const sheets = useMemo(() => ({ openNoteEditor: setTarget, openSongNotes: setListedSong }), []);

  return (
    <NoteSheetsContext value={sheets}>
      {children}
      <NoteEditorSheet target={target} onClose={() => setTarget(null)} />
      {visibleSong && (
        <SongNotesSheet
          displayedSong={visibleSong}
          isOpen={listedSong !== null}
          onClose={() => setListedSong(null)}
        />
      )}
    </NoteSheetsContext>
  );
}
