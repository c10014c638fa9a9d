import type { ChartLanguage } from '../import';
import { getLyricLines } from '../syntax';
import { SYLLABLE_RULES } from './syllableRules';

const LANGUAGE_MARKERS: [ChartLanguage, RegExp][] = [
  ['sk', /[äôľĺŕ]|(?:^|\s)(?:sa|som|sme|ako|pre|keď|čo|ťa|nie|tvoja|moja)(?=[\s,.!?]|$)/g],
  ['cs', /[ěřů]|(?:^|\s)(?:se|jsem|jsi|jsme|jak|pro|když|co)(?=[\s,.!?]|$)/g],
  ['en', /th|w|(?:^|\s)(?:you|your|and|of|is|in|love)(?=[\s,.!?]|$)|ing\b/g],
];
const SLAVIC_LETTER = /[áčďéíňóšťúýž]/;
const LANGUAGE_SAMPLE_CHARACTERS = 2000;

/** A word with its punctuation. A hyphen or a dash ends it. */
const TOKEN = /[^\s\-–—]+[-–—]*|[-–—]+/g;
const WORD = /\p{L}[\p{L}\p{M}]*(?:['’][\p{L}\p{M}]+)*/gu;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;

/** The language of the lyrics, which often differs from `userLanguage`. */
export function detectLyricsLanguage(body: string, userLanguage: ChartLanguage): ChartLanguage {
  const sample = getLyricLines(body).join(' ').slice(0, LANGUAGE_SAMPLE_CHARACTERS);
  const lyrics = sample.normalize().toLowerCase();
  const defaultLanguage = userLanguage === 'en' && SLAVIC_LETTER.test(lyrics) ? 'sk' : userLanguage;
  let best = { language: defaultLanguage, markerCount: 0 };
  for (const [language, pattern] of LANGUAGE_MARKERS) {
    const markerCount = lyrics.match(pattern)?.length ?? 0;
    if (markerCount > best.markerCount) best = { language, markerCount };
  }
  return best.language;
}

/** The start of each character. A combining mark or a low surrogate starts none. */
export function getCharacterOffsets(text: string): number[] {
  return Array.from(text.matchAll(CHARACTER_WITH_MARKS), match => match.index);
}

/** The start of each syllable of `word` after the first. */
function findWordBreaks(word: string, language: ChartLanguage): number[] {
  const { nucleus, onset } = SYLLABLE_RULES[language];
  const offsets = getCharacterOffsets(word);
  // One code unit for each character, so that an index in `letters` is an index in `offsets`.
  const letters = offsets
    .map((offset, index) => word.slice(offset, offsets[index + 1]))
    .map(character => character.normalize().toLowerCase().charAt(0))
    .join('');

  const breaks: number[] = [];
  let clusterStart: number | null = null;
  for (const match of letters.matchAll(nucleus)) {
    if (clusterStart !== null) {
      const onsetLength = onset.exec(letters.slice(clusterStart, match.index))?.[0].length ?? 0;
      breaks.push(match.index - onsetLength);
    }
    clusterStart = match.index + match[0].length;
  }
  return breaks.flatMap(index => offsets[index] ?? []);
}

/** The start of each syllable of one line, ascending. Opening punctuation joins its word. */
export function getSyllableOffsets(lyrics: string, language: ChartLanguage): number[] {
  const tokenStarts = Array.from(lyrics.matchAll(TOKEN), token => token.index);
  const wordBreaks = Array.from(lyrics.matchAll(WORD)).flatMap(word =>
    findWordBreaks(word[0], language).map(offset => word.index + offset),
  );
  return [...tokenStarts, ...wordBreaks].sort((left, right) => left - right);
}
