import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { convertNotation } from '../../../chart';
import { sizes } from '../../../theme';
import { useEditor } from '../contexts';
import type { ChordItem } from '../drag/dragController';
import { Draggable } from '../drag/Draggable';
import { PaletteKey } from './PaletteKey';

/** `content` is in the song's notation. */
export const PaletteChord = memo(function PaletteChord({
  content,
}: {
  content: string;
}): ReactElement {
  const { t } = useTranslation();
  const { songNotation, userNotation, selectChord } = useEditor();
  const label = convertNotation(content, songNotation, userNotation);
  const item: ChordItem = { type: 'chord', label, content, source: null };
  return (
    <Draggable
      dragsCopy
      axis="vertical"
      label={t('editor.insertChord', { chord: label })}
      getItem={() => item}
      onPress={() => selectChord(item)}
      style={styles.button}
    >
      <PaletteKey chord={label} />
    </Draggable>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: sizes.compactTouchTarget },
});
