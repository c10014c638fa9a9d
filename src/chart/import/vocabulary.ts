export type ChartLanguage = 'sk' | 'cs' | 'en';

export const SECTION_KINDS = [
  'verse',
  'chorus',
  'preChorus',
  'bridge',
  'intro',
  'interlude',
  'outro',
  'coda',
] as const;

export type SectionKind = (typeof SECTION_KINDS)[number];

export const SECTION_NAMES: Record<SectionKind, Record<ChartLanguage, string>> = {
  verse: { sk: 'Sloha', cs: 'Sloka', en: 'Verse' },
  chorus: { sk: 'Refrén', cs: 'Refrén', en: 'Chorus' },
  preChorus: { sk: 'Predrefrén', cs: 'Předrefrén', en: 'Pre-Chorus' },
  bridge: { sk: 'Bridge', cs: 'Bridge', en: 'Bridge' },
  intro: { sk: 'Predohra', cs: 'Předehra', en: 'Intro' },
  interlude: { sk: 'Medzihra', cs: 'Mezihra', en: 'Interlude' },
  outro: { sk: 'Dohra', cs: 'Dohra', en: 'Outro' },
  coda: { sk: 'Coda', cs: 'Coda', en: 'Coda' },
};

export const CAPO_COMMENT_PREFIXES: Record<ChartLanguage, string> = {
  sk: 'Originál: capo',
  cs: 'Originál: capo',
  en: 'Original: capo',
};

export type LabelKind = SectionKind | 'other';

const LABEL_WORDS: [LabelKind, string][] = [
  ['verse', 'verse sloha sloka strofa vers'],
  ['chorus', 'chorus refrain refren'],
  ['preChorus', 'prechorus predrefren prerefren'],
  ['bridge', 'bridge most prechod'],
  ['intro', 'intro predohra predehra uvod'],
  ['interlude', 'interlude instrumental inst medzihra mezihra'],
  ['outro', 'outro ending dohra zaver end koniec konec'],
  ['coda', 'coda koda'],
  ['other', 'tag hook solo vamp turnaround turn break breakdown riff rap rec recitativ recital'],
];
const KINDS_BY_WORD = new Map(
  LABEL_WORDS.flatMap(([kind, words]) => words.split(' ').map(word => [word, kind] as const)),
);
const WORDS_COMMON_IN_LYRICS = ['most', 'end', 'koniec', 'konec', 'turn', 'break', 'rec'];

function normalizeWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M} -]/gu, '');
}

/** The kind of section that `word` names in any supported language, ignoring case and accents. */
export function getLabelKind(word: string): LabelKind | undefined {
  return KINDS_BY_WORD.get(normalizeWord(word));
}

/** Such a word is a label only with a colon or brackets. */
export function isCommonInLyrics(word: string): boolean {
  return WORDS_COMMON_IN_LYRICS.includes(normalizeWord(word));
}

/** Whether a section of this kind usually has chords and no lyrics. */
export function isInstrumentalKind(kind: LabelKind): boolean {
  return ['intro', 'interlude', 'outro', 'other'].includes(kind);
}
