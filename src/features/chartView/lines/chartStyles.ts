import { type TextStyle, type ViewStyle, StyleSheet } from 'react-native';

import { type Colors, fonts, sizes } from '../../../theme';

type ViewStyleName =
  | 'line'
  | 'blankLine'
  | 'firstUnit'
  | 'word'
  | 'fragment'
  | 'label'
  | 'syllable'
  | 'hairlineMask'
  | 'hairline';
type TextStyleName = 'lyric' | 'chord' | 'superscript' | 'labelWord' | 'comment';

export type ChartStyles = Record<ViewStyleName, ViewStyle> & Record<TextStyleName, TextStyle>;

const MIN_CHORD_SIZE = 12;
const CHORD_SIZE_RATIO = 0.85;
const SUPERSCRIPT_SIZE_RATIO = 0.72;
// The fonts' own line heights. With less, iOS and Android clip diacritics such as Ů and Ô.
const LYRIC_LINE_HEIGHT_RATIO = 1.52;
const CHORD_LINE_HEIGHT_RATIO = 1.3;
const HAIRLINE_GAP = 3;
const HAIRLINE_POSITION = { position: 'absolute', top: '56%', left: HAIRLINE_GAP } as const;

/** The height of an unwrapped line as a multiple of the text size. */
export function getLineHeightEm(hasChords: boolean): number {
  return LYRIC_LINE_HEIGHT_RATIO + (hasChords ? CHORD_SIZE_RATIO * CHORD_LINE_HEIGHT_RATIO : 0);
}

function createFontStyle(fontFamily: string, fontSize: number, color: string): TextStyle {
  const ratio = fontFamily === fonts.chord ? CHORD_LINE_HEIGHT_RATIO : LYRIC_LINE_HEIGHT_RATIO;
  return {
    fontFamily,
    fontSize,
    color,
    lineHeight: Math.round(fontSize * ratio),
    flexShrink: 1,
    minWidth: 0,
  };
}

export function createChartStyles(textSize: number, colors: Colors): ChartStyles {
  const chordSize = Math.max(MIN_CHORD_SIZE, textSize * CHORD_SIZE_RATIO);
  const indent = Math.round(textSize * 0.8);
  return StyleSheet.create<ChartStyles>({
    // The padding indents every row, and `firstUnit` pulls the first row back out.
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', paddingLeft: indent },
    firstUnit: { marginLeft: -indent },
    blankLine: { height: Math.round(textSize * 0.75) },
    word: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', maxWidth: '100%' },
    fragment: { maxWidth: '100%' },
    label: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-start',
      alignSelf: 'flex-start',
      marginRight: Math.round(chordSize * 0.45),
    },
    syllable: { alignSelf: 'flex-start', maxWidth: '100%' },
    hairline: {
      ...HAIRLINE_POSITION,
      right: HAIRLINE_GAP,
      height: sizes.borderWidth,
      backgroundColor: colors.borderStrong,
    },
    hairlineMask: {
      ...HAIRLINE_POSITION,
      right: -HAIRLINE_GAP,
      marginTop: -sizes.borderWidth,
      height: sizes.borderWidth * 3,
      backgroundColor: colors.background,
    },
    lyric: createFontStyle(fonts.text, textSize, colors.text),
    chord: createFontStyle(fonts.chord, chordSize, colors.accent),
    superscript: createFontStyle(fonts.chord, chordSize * SUPERSCRIPT_SIZE_RATIO, colors.accent),
    labelWord: createFontStyle(fonts.chord, chordSize, colors.textSecondary),
    comment: {
      ...createFontStyle(fonts.textItalic, chordSize, colors.textSecondary),
      paddingVertical: 2,
    },
  });
}
