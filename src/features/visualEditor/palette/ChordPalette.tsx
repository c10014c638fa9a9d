import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { getKeyAfterLines, getPaletteChords } from '../../../chart';
import { Banner } from '../../../components';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { useEditor } from '../contexts';
import { PaletteButton } from './PaletteButton';
import { PaletteChord } from './PaletteChord';

export function ChordPalette({ body, songKey }: { body: string; songKey: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store, songNotation: notation, openSheet, clearSelection } = useEditor();
  const pendingChord = useStore(store, state => state.pendingChord);
  const selectedLineIndex = useStore(store, state => state.selection?.lineIndex);
  // After a key change, the palette follows the line that was tapped last.
  const [lineIndex, setLineIndex] = useState(0);
  useEffect(() => {
    if (selectedLineIndex !== undefined) setLineIndex(selectedLineIndex);
  }, [selectedLineIndex]);

  const deferredBody = useDeferredValue(body);
  const chords = useMemo(() => {
    const key = getKeyAfterLines(deferredBody.split('\n', lineIndex), { key: songKey, notation });
    return getPaletteChords(deferredBody, key, notation);
  }, [deferredBody, lineIndex, notation, songKey]);

  return (
    <>
      {pendingChord && (
        <Banner
          message={t('visualEditor.tapSyllable', { chord: pendingChord.label })}
          action={{ label: t('common.cancel'), onPress: clearSelection }}
        />
      )}
      <View style={styles.bar}>
        <ScrollView
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chords}
        >
          {chords.map(content => (
            <PaletteChord key={content} content={content} />
          ))}
        </ScrollView>
        <View style={styles.addButton}>
          <PaletteButton
            label={t('visualEditor.otherChord')}
            onPress={() => openSheet({ type: 'newChord' })}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: sizes.screenMargin - 2,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.text,
  },
  chords: { flexGrow: 1 },
  addButton: { flexDirection: 'row', width: sizes.compactTouchTarget },
}));
