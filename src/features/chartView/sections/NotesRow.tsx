import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { type ChartNotes, InlineNote } from '../../notes';
import { MeasuredRow } from '../scroll/MeasuredRow';
import { getNotesRowId, HEADER_ROW_ID } from '../scroll/scrollAnchor';
import type { SetRowHeight } from '../scroll/scrollController';

interface NotesRowProps {
  notes: ChartNotes;
  /** Null for the song's notes, which follow the header. */
  lineIndex: number | null;
  setRowHeight: SetRowHeight;
}

/** Notes are a row of their own, so that a new note does not move a partly visible line. */
export function NotesRow({ notes, lineIndex, setRowHeight }: NotesRowProps): ReactElement | null {
  const rowNotes = lineIndex === null ? notes.songNotes : notes.notesByLineIndex.get(lineIndex);
  if (!rowNotes?.length) return null;

  return (
    <MeasuredRow rowId={getNotesRowId(lineIndex ?? HEADER_ROW_ID)} setRowHeight={setRowHeight}>
      {lineIndex === null && <View style={styles.headerGap} />}
      {rowNotes.map(note => (
        <InlineNote key={note.id} note={note} lineIndex={lineIndex} onPress={notes.openNote} />
      ))}
    </MeasuredRow>
  );
}

const styles = StyleSheet.create({
  headerGap: { height: spacing.sm },
});
