import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type ChordLocation,
  convertNotation,
  getChordLine,
  isValidBracketContent,
  removeChord,
  replaceChord,
} from '../../../chart';
import { BottomSheet, Button, IconButton } from '../../../components';
import { layoutStyles, sizes, spacing } from '../../../theme';
import { useEditor } from '../contexts';
import { ChordFields } from './ChordFields';
import { ChordNudgeRow } from './ChordNudgeRow';
import { useSheetDraft } from './useSheetDraft';

interface ChordSheetProps {
  body: string;
  songKey: string;
  location: ChordLocation;
  isOpen: boolean;
}

/** Edits one bracket. Closing the sheet applies all of its changes as one edit. */
export function ChordSheet({ body, songKey, location, isOpen }: ChordSheetProps): ReactElement {
  const { t } = useTranslation();
  const { songNotation, userNotation, editBody, selectChord, closeSheet } = useEditor();
  const [placement, setPlacement] = useSheetDraft(() => ({ body, location }));
  const { lineIndex, chordIndex } = placement.location;
  const writtenContent = getChordLine(placement.body, lineIndex).chords[chordIndex]?.content ?? '';
  const writtenLabel = convertNotation(writtenContent, songNotation, userNotation);
  const [editedText, setEditedText] = useSheetDraft<string | null>(() => null);
  const text = editedText ?? writtenLabel;
  const isValid = isValidBracketContent(text.trim());
  const label = isValid ? text.trim() : writtenLabel;
  const content =
    label === writtenLabel ? writtenContent : convertNotation(label, userNotation, songNotation);

  function applyChanges(): void {
    // The back button also reaches a sheet that is already closing.
    if (!isOpen) return;
    closeSheet();
    editBody(() => replaceChord(placement.body, placement.location, content));
  }

  function startMove(): void {
    applyChanges();
    selectChord({ type: 'chord', label, content, source: placement.location });
  }

  function handleRemove(): void {
    closeSheet();
    editBody(() => removeChord(placement.body, placement.location));
  }

  const footer = (
    <View style={styles.footer}>
      <IconButton
        variant="outlined"
        icon={Trash}
        color="accent"
        label={t('visualEditor.removeChord')}
        onPress={handleRemove}
        style={styles.iconButton}
      />
      <IconButton
        variant="outlined"
        icon={Move}
        label={t('visualEditor.moveChord')}
        onPress={startMove}
        style={styles.iconButton}
      />
      <View style={layoutStyles.fill}>
        <Button label={t('common.done')} isDisabled={!isValid} onPress={applyChanges} />
      </View>
    </View>
  );

  return (
    <BottomSheet
      title={t('visualEditor.chord')}
      isOpen={isOpen}
      onClose={applyChanges}
      footer={footer}
    >
      <ChordNudgeRow label={label} placement={placement} onChange={setPlacement} />
      <ChordFields text={text} songKey={songKey} onChange={setEditedText} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  iconButton: { width: sizes.button, height: sizes.button },
});
