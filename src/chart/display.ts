import type { BracketToken } from './bracket';
import type { Chord } from './chord';
import { getKeyPitch, transposeKey } from './keys';
import { getNashvilleNumber } from './nashville';
import type { Notation } from './notes';
import type { Chart, ChartLine, ChartSection, ChartSegment } from './parseChart';
import { createTransposition, getSemitoneShift, transposeChord, type Spelling } from './transpose';

export type DisplayMode = 'chords' | 'numbers' | 'lyrics';

export interface DisplayOptions {
  writtenKey: string;
  /** The sounding key, in the mode of `writtenKey`. */
  displayKey: string;
  capo: number;
  spelling: Spelling;
  /** The reader's note names, which may differ from the song's. */
  notation: Notation;
  mode: DisplayMode;
}

/** A run of one text style in the label above a syllable. */
export interface LabelPart {
  type: 'chord' | 'superscript' | 'word';
  text: string;
}

export interface DisplaySegment {
  label: LabelPart[];
  text: string;
}

export type DisplayLine = ChartLine<DisplaySegment>;
export type DisplaySection = ChartSection<DisplaySegment>;
export type DisplayChart = Chart<DisplaySegment>;

type ChordFormatter = (chord: Chord) => LabelPart[];

const BAR_AND_REPEAT_MARKS = /^[\s\d|/:.,()x×–-]*$/;

/** True for `[G] [D]` and for `| [G] | [D] | 2x`. */
export function isChordOnlyLine(segments: DisplaySegment[]): boolean {
  const hasChords = segments.some(segment => segment.label.length > 0);
  return hasChords && segments.every(segment => BAR_AND_REPEAT_MARKS.test(segment.text));
}

/** The key whose shapes are played with the capo on. */
export function getShapeKey({ displayKey, capo, writtenKey }: DisplayOptions): string {
  return capo === 0 ? displayKey : transposeKey(displayKey, -capo, writtenKey);
}

function createChordFormatter(options: DisplayOptions): ChordFormatter {
  const { writtenKey, notation, spelling, mode } = options;
  if (mode === 'numbers') {
    const tonicPitch = getKeyPitch(writtenKey);
    return chord => {
      const { degree, extension, bass } = getNashvilleNumber(chord, tonicPitch);
      return [
        { type: 'chord', text: degree },
        { type: 'superscript', text: extension },
        { type: 'chord', text: bass },
      ];
    };
  }
  const keys = { sourceKey: writtenKey, targetKey: getShapeKey(options) };
  const transposition = createTransposition({ ...keys, notation }, spelling);
  return chord => [{ type: 'chord', text: transposeChord(chord, transposition) }];
}

function formatToken(token: BracketToken, formatChord: ChordFormatter): LabelPart[] {
  if (token.type !== 'chord') {
    return [{ type: token.type === 'word' ? 'word' : 'chord', text: token.text }];
  }
  // The chord font has no ♯ or ♭ glyph.
  const extension = token.chord.extension.replace(/♯/g, '#').replace(/♭/g, 'b');
  return formatChord({ ...token.chord, extension });
}

function createLabel(tokens: readonly BracketToken[], formatChord: ChordFormatter): LabelPart[] {
  const label: LabelPart[] = [];
  for (const part of tokens.flatMap(token => formatToken(token, formatChord))) {
    const previousPart = label[label.length - 1];
    if (previousPart?.type === part.type) previousPart.text += part.text;
    else if (part.text !== '') label.push(part);
  }
  return label;
}

function removeChords(lineIndex: number, segments: ChartSegment[]): DisplayLine[] {
  const lyrics = segments.map(segment => segment.text).join('');
  const hasChords = segments.some(segment => segment.tokens.length > 0);
  if (hasChords && BAR_AND_REPEAT_MARKS.test(lyrics)) return [];
  const text = lyrics.replace(/\s+/g, ' ').trim();
  return [{ type: 'lyrics', lineIndex, segments: [{ label: [], text }] }];
}

/** Applies `options` to a parsed chart. A `keyChange` line holds its sounding key. */
export function createDisplayChart(chart: Chart, options: DisplayOptions): DisplayChart {
  const semitones = getSemitoneShift(options.writtenKey, options.displayKey);
  let formatChord = createChordFormatter(options);

  function convertLine(line: ChartLine): DisplayLine[] {
    if (line.type === 'keyChange') {
      const displayKey = transposeKey(line.key, semitones);
      formatChord = createChordFormatter({ ...options, writtenKey: line.key, displayKey });
      return [{ ...line, key: displayKey }];
    }
    if (line.type !== 'lyrics') return [line];
    if (options.mode === 'lyrics') return removeChords(line.lineIndex, line.segments);

    const segments = line.segments.map(({ tokens, text }) => ({
      label: createLabel(tokens, formatChord),
      text,
    }));
    return [{ ...line, segments }];
  }

  return {
    sections: chart.sections.map(section => ({
      ...section,
      lines: section.lines.flatMap(convertLine),
    })),
  };
}
