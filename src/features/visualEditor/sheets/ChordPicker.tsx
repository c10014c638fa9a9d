import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ACCIDENTAL_SIGNS,
  type Accidentals,
  type Chord,
  formatChord,
  getKeyAccidentals,
  tokenizeBracket,
} from '../../../chart';
import { SegmentedControl } from '../../../components';
import { spacing } from '../../../theme';
import { useEditor } from '../contexts';
import { ChordOptionButton } from './ChordOptionButton';
import { CHORD_PARTS, type ChordPart, getChordOptions } from './chordOptions';

interface ChordPickerProps {
  /** A bracket's content in the user's notation. */
  text: string;
  songKey: string;
  onChange: (text: string) => void;
}

const DEFAULT_CHORD: Chord = {
  root: { pitch: 0, name: 'C' },
  minorSuffix: '',
  extension: '',
  bass: null,
};

/** Changes the root, suffix or bass of one chord of a bracket. The rest of the bracket stays. */
export function ChordPicker({ text, songKey, onChange }: ChordPickerProps): ReactElement {
  const { t } = useTranslation();
  const { userNotation } = useEditor();
  const [part, setPart] = useState<ChordPart>('root');
  const [chordNumber, setChordNumber] = useState(0);
  const tokens = tokenizeBracket(text, userNotation);
  const chordTokens = tokens.filter(token => token.type === 'chord');
  const editedToken = chordTokens[chordNumber] ?? chordTokens[0];
  const chord = editedToken?.chord ?? DEFAULT_CHORD;
  const [accidentals, setAccidentals] = useState<Accidentals>(
    getKeyAccidentals(chord.root.name.length > 1 ? chord.root.name : songKey),
  );

  function selectChord(selectedChord: Chord): void {
    const name = formatChord(selectedChord, userNotation);
    const texts = tokens.map(token => (token === editedToken ? name : token.text));
    onChange(editedToken ? texts.join('') : name);
  }

  return (
    <View>
      {chordTokens.length > 1 && (
        <SegmentedControl
          preservesCase
          label={t('visualEditor.editedChord')}
          options={chordTokens.map((token, value) => ({ value, label: token.text }))}
          value={chordTokens.findIndex(token => token === editedToken)}
          onChange={setChordNumber}
        />
      )}
      <View style={styles.header}>
        <SegmentedControl
          label={t('visualEditor.chordPart')}
          options={CHORD_PARTS.map(value => ({ value, label: t(`visualEditor.parts.${value}`) }))}
          value={part}
          onChange={setPart}
        />
        {part !== 'suffix' && (
          <SegmentedControl
            preservesCase
            label={t('chartView.spelling')}
            options={(['sharps', 'flats'] as const).map(value => ({
              value,
              label: ACCIDENTAL_SIGNS[value],
              accessibilityLabel: t(`chartView.spellings.${value}`),
            }))}
            value={accidentals}
            onChange={setAccidentals}
          />
        )}
      </View>
      <View role="radiogroup" aria-label={t(`visualEditor.parts.${part}`)} style={styles.options}>
        {getChordOptions(chord, part, accidentals, userNotation).map(option => (
          <ChordOptionButton
            key={option.label}
            label={
              option.label || t(part === 'bass' ? 'visualEditor.noBass' : 'visualEditor.major')
            }
            isSelected={editedToken !== undefined && option.isSelected}
            onPress={() => selectChord(option.chord)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2, marginTop: spacing.xs },
});
