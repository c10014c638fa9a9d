import type { DisplaySegment } from '../../../chart';

export interface Fragment extends DisplaySegment {
  /** Whether the word continues in the next fragment. */
  endsMidWord: boolean;
}

/** Fragments that move to the next row together: usually one word. */
export type WrapUnit = Fragment[];

const NON_BREAKING_SPACE = '\u00a0';
const LYRIC_CHARACTERS_PER_LABEL_CHARACTER = 2;
// About one row at the largest text size on the narrowest phone.
const MAX_OVERHANG_CHARACTERS = 14;
const LETTER = /[\p{L}\p{M}]/u;

/** Native text layout may leave a trailing space out of the width, but not a non-breaking one. */
export function preserveTrailingSpace(text: string): string {
  return text.replace(/ $/, NON_BREAKING_SPACE);
}

/** Splits lyrics into words. Short words under the label stay joined, so it opens no gap. */
function splitWords({ label, text }: DisplaySegment): string[] {
  const labelLength = label.reduce((sum, part) => sum + part.text.length, 0);
  const coveredLength = labelLength * LYRIC_CHARACTERS_PER_LABEL_CHARACTER + 1;
  const words = text.replace(/\s+/g, ' ').match(/\S+ ?| /g) ?? [];

  let firstText = words[0] ?? '';
  let wordCount = 1;
  for (const word of words.slice(1)) {
    const isTooLong = firstText.length + word.length > MAX_OVERHANG_CHARACTERS;
    if (firstText.length >= coveredLength || isTooLong) break;
    firstText += word;
    wordCount += 1;
  }
  return [firstText, ...words.slice(wordCount)];
}

export function createWrapUnits(segments: DisplaySegment[]): WrapUnit[] {
  const lyrics = segments.map(segment => segment.text).join('');
  const units: WrapUnit[] = [];
  let unit: WrapUnit = [];
  let endIndex = 0;

  for (const segment of segments) {
    endIndex += segment.text.length;
    const splitsWord =
      LETTER.test(lyrics.charAt(endIndex - 1)) && LETTER.test(lyrics.charAt(endIndex));

    splitWords(segment).forEach((word, index, words) => {
      const endsMidWord = splitsWord && index === words.length - 1;
      const text = preserveTrailingSpace(word) || NON_BREAKING_SPACE;
      if (unit.length === 0) units.push(unit);
      unit.push({ label: index === 0 ? segment.label : [], text, endsMidWord });
      if (text.endsWith(NON_BREAKING_SPACE) && !endsMidWord) unit = [];
    });
  }
  return units;
}
