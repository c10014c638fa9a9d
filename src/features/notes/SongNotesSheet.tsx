import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, SectionLabel, type SheetProps } from '../../components';
import { layoutStyles, spacing } from '../../theme';
import { useSongNotes } from './contexts';
import { NoteEditorSheet } from './NoteEditorSheet';
import { NoteFormSheet } from './NoteFormSheet';
import { NoteListRow } from './NoteListRow';
import { type DisplayedSong, listNoteLines, listNoteTargets, type NoteTarget } from './noteTargets';

interface SongNotesSheetProps extends SheetProps {
  displayedSong: DisplayedSong;
}

/** Edits the song note, and lists the song's other notes below it. */
export function SongNotesSheet({
  displayedSong,
  ...sheetProps
}: SongNotesSheetProps): ReactElement {
  const { t } = useTranslation();
  const songId = displayedSong.song.id;
  const notes = useSongNotes(songId);
  const lines = useMemo(() => listNoteLines(displayedSong), [displayedSong]);
  const [editedTarget, setEditedTarget] = useState<NoteTarget | null>(null);
  const songNote = notes.filter(note => note.lineIndex === null).pop();
  const otherTargets = listNoteTargets(notes, lines).filter(target => target.note !== songNote);

  return (
    <NoteFormSheet
      {...sheetProps}
      title={t('notes.title')}
      fieldLabel={t('notes.songNote')}
      target={{ songId, note: songNote }}
    >
      <SectionLabel>{t('notes.otherNotes')}</SectionLabel>
      {otherTargets.map(target => (
        <NoteListRow key={target.note?.id} target={target} onPress={setEditedTarget} />
      ))}
      <AppText
        variant="caption"
        color="textSecondary"
        style={[layoutStyles.screenPadding, styles.hint]}
      >
        {t('notes.lineHint')}
      </AppText>
      <NoteEditorSheet target={editedTarget} onClose={() => setEditedTarget(null)} />
    </NoteFormSheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.md },
});
