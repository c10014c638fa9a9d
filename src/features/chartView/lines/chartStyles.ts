import { type TextStyle, type ViewStyle, StyleSheet } from 'react-native';

import { type Colors, fonts, sizes } from '../../../theme';

type ViewStyleName =
  | 'line'
  | 'chordOnlyLine'
  | 'blankLine'
  | 'firstUnit'
  | 'word'
  | 'fragment'
  | 'label'
  | 'chordOnlyLabel'
  | 'labelParts'
  | 'syllable'
  | 'hairlineMask'
  | 'hairline';
type TextStyleName = 'lyric' | 'chord' | 'superscript' | 'labelWord' | 'comment';

export type ChartStyles = Record<ViewStyleName, ViewStyle> & Record<TextStyleName, TextStyle>;

const MIN_CHORD_SIZE_PT = 12;
const CHORD_SIZE_RATIO = 0.85;
const SUPERSCRIPT_SIZE_RATIO = 0.72;
// The fonts' own line heights. With less, iOS and Android clip diacritics such as Ů and Ô.
const LYRIC_LINE_HEIGHT_RATIO = 1.52;
const CHORD_LINE_HEIGHT_RATIO = 1.3;
// A label overlaps the leading of its lyric, which puts it nearer to that lyric than to the row above.
const LABEL_OVERLAP_EM = 0.18;
const LABEL_TOP_MARGIN_EM = 0.12;
const HAIRLINE_GAP_PT = 3;
const HAIRLINE_POSITION = { position: 'absolute', top: '56%', left: HAIRLINE_GAP_PT } as const;

/** The heights of a line's two rows, as multiples of the text size. They are lower bounds. */
export const MIN_ROW_HEIGHTS_EM = { lyrics: 1.45, chords: 1 };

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
  const chordSize = Math.max(MIN_CHORD_SIZE_PT, textSize * CHORD_SIZE_RATIO);
  const indent = Math.round(textSize * 0.8);
  const labelTopMargin = Math.round(textSize * LABEL_TOP_MARGIN_EM);
  return StyleSheet.create<ChartStyles>({
    // The padding indents every row, and `firstUnit` pulls the first row back out.
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', paddingLeft: indent },
    chordOnlyLine: { columnGap: Math.round(chordSize * 1.2) },
    firstUnit: { marginLeft: -indent },
    blankLine: { height: Math.round(textSize * 0.75) },
    word: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', maxWidth: '100%' },
    fragment: { maxWidth: '100%' },
    label: {
      alignSelf: 'flex-start',
      marginTop: labelTopMargin,
      marginRight: Math.round(chordSize * 0.45),
      marginBottom: -Math.round(textSize * LABEL_OVERLAP_EM),
    },
    chordOnlyLabel: { maxWidth: '100%', marginVertical: labelTopMargin },
    labelParts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
    syllable: { alignSelf: 'flex-start', maxWidth: '100%' },
    hairline: {
      ...HAIRLINE_POSITION,
      right: HAIRLINE_GAP_PT,
      height: sizes.borderWidth,
      backgroundColor: colors.borderStrong,
    },
    hairlineMask: {
      ...HAIRLINE_POSITION,
      right: -HAIRLINE_GAP_PT,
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
