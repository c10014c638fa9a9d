import type { TextStyle } from 'react-native';

/** PostScript names of the files in assets/fonts. Each file has one weight: set no fontWeight. */
export const fonts = {
  display: 'CMUSerif-Roman',
  text: 'Spectral-Regular',
  textItalic: 'Spectral-Italic',
  textMedium: 'Spectral-Medium',
  mono: 'IBMPlexMono-Medium',
  chord: 'IBMPlexSans-SemiBold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.display, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.display, fontSize: 27, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  itemTitle: { fontFamily: fonts.textMedium, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.text, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: fonts.textItalic, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  /** Monospaced text that keeps its case, for values that may hold a key or a unit. */
  value: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
  button: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20, letterSpacing: 0.3 },
  chord: { fontFamily: fonts.chord, fontSize: 16, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
