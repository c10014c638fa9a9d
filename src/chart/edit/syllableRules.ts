import type { ChartLanguage } from '../import';

/** Both patterns apply to one lower-case word. */
interface SyllableRules {
  /** Matches the vowel, diphthong or syllabic consonant of each syllable. */
  nucleus: RegExp;
  /** Matches the end of a consonant cluster that starts the next syllable. */
  onset: RegExp;
}

const SLAVIC_VOWELS = 'aáäeéěiíoóôöuúůüyý';
const SLAVIC_VOWEL = `[${SLAVIC_VOWELS}ŕĺ]`;
const SLAVIC_CONSONANT = `[^${SLAVIC_VOWELS}ŕĺ'’]`;
const SYLLABIC_LIQUID = `(?<=${SLAVIC_CONSONANT})(?<![rl])[rl](?=${SLAVIC_CONSONANT})`;
const FINAL_SYLLABIC_LIQUID = `(?<=${SLAVIC_CONSONANT})(?<![rl])[rl]$`;
// After a prefix the vowels are separate: `na-u-čiť`, `po-u-žít`.
const AU_DIPHTHONG = '(?<!^[nz])au';
const CZECH_OU_DIPHTHONG = '(?<!^p)ou|ou(?![čž])';
// `Má-ri-a` and `gló-ri-a` are loanwords.
const SLOVAK_DIPHTHONG = '(?<!már|glór)i[aeu]|ou$';
const SLAVIC_ONSET = /(?:(?:ch|[bdfgkpt])[rř]|ch|d[zž]|.)$/;

const ENGLISH_SYLLABIC_LE = '(?<=[bcdfgkptz]l)e(?=[sd]?$)';
const ENGLISH_SILENT_E = [
  "e(?:['’]s)?$",
  '(?<![cgsxz]|[cs]h)es$',
  '(?<![dt])ed$',
  '(?<=[aeiou][^aeiou])e(?:ly|ful|less|ment|ness)$',
  '(?<=^som|^ther|^wher|^hom|^lif)e[^aeiouv]',
  '(?<=^ev)ery',
].join('|');
const ENGLISH_NUCLEI = [
  ENGLISH_SYLLABIC_LE,
  '[aeiouy]+?(?=ings?$)',
  // Two syllables in `glo-ri-ous` and `li-on`, but one in `na-tion` and `sa-vior`.
  '(?<![cgnstvx]|ll)i(?=[ao])',
  '(?<=^cr)e(?=at[eio])',
  `(?!${ENGLISH_SILENT_E}|(?<=[gq])u[aeio])[aeiou]+(?:(?<!^a|^be)[wy](?:e(?=[sd]?$))?)?`,
  'y(?![aeiou])',
];
const ENGLISH_ONSET = /(?:[bcdfgptz]l|(?:th|[bcdfgpt])r|[cpstw]h|[gq]u|(?<=ck|x|gh)|.)$/;

function createNucleusPattern(alternatives: string[]): RegExp {
  return new RegExp(alternatives.join('|'), 'g');
}

export const SYLLABLE_RULES: Record<ChartLanguage, SyllableRules> = {
  sk: {
    nucleus: createNucleusPattern([SLOVAK_DIPHTHONG, AU_DIPHTHONG, SLAVIC_VOWEL, SYLLABIC_LIQUID]),
    onset: SLAVIC_ONSET,
  },
  cs: {
    nucleus: createNucleusPattern([
      CZECH_OU_DIPHTHONG,
      AU_DIPHTHONG,
      SLAVIC_VOWEL,
      SYLLABIC_LIQUID,
      FINAL_SYLLABIC_LIQUID,
    ]),
    onset: SLAVIC_ONSET,
  },
  en: { nucleus: createNucleusPattern(ENGLISH_NUCLEI), onset: ENGLISH_ONSET },
};
