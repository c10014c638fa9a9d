import {
  getLabelKind,
  isCommonInLyrics,
  SECTION_NAMES,
  type ChartLanguage,
  type LabelKind,
  type SectionKind,
} from './vocabulary';

export interface SectionLabel {
  kind: LabelKind;
  name: string;
  /** Equal for labels that mean one section, such as `R:`, `Ref. 1` and `[Chorus]`. */
  id: string;
  number?: number;
}

export interface LabelMatch {
  label: SectionLabel;
  /** The number of characters that the label occupies at the start of its line. */
  length: number;
}

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI'];
const SHORT_LABEL_KINDS: Record<string, SectionKind> = {
  B: 'bridge',
  '*': 'bridge',
  C: 'coda',
  V: 'verse',
};

const WORD = '((?:pre |před |pred )?\\p{L}[\\p{L}-]{1,14})';
const NUMBER = '(?: ?(\\d{1,2})(?![\\dx×])\\.?)?';
export const REPEAT_COUNT_PATTERN = '\\(?(?:\\d{1,2} ?[x×]|[x×] ?\\d{1,2})\\)?';
const AT_LINE_END = `(?= {0,3}(?:${REPEAT_COUNT_PATTERN})?[\\])]?:?$)`;

const PUNCTUATED_WORD_LABELS = [
  new RegExp(`^\\(?${WORD}${NUMBER} ?:(?![/|\\]])\\)?`, 'iu'),
  new RegExp(`^\\[${WORD}${NUMBER}(?::?\\]:?(?= |$)|${AT_LINE_END})`, 'iu'),
];
const BARE_WORD_LABEL = new RegExp(`^\\(?${WORD}${NUMBER}\\.?\\)?${AT_LINE_END}`, 'iu');
const ORDINAL_WORD_LABEL = new RegExp(`^\\[?(\\d{1,2})\\. ?${WORD}(?::|\\]?$)`, 'iu');
const ROMAN_WORD_LABEL = /^\[?(\p{L}{4,14}) (I{1,3}|IV|VI?)\.?\]?:?$/u;
const LETTERED_LABEL = /^\[?([\p{L}-]{4,14} \d[A-Da-d])\]?:?$/u;
const QUALIFIED_LABEL = /^(?:\[([\p{L}\d :&-]{1,40})\]|(\p{L}+[ /-]\p{L}+(?: \d)?):)$/u;
const CUSTOM_LABEL = /^\(?@(\p{L}[\p{L}\d -]{0,30}):\)?/u;
const VERSE_NUMBER = /^\(?(\d{1,2})(?:\.[):]?|[):])(?![\d.])/;
// The lookaheads exclude initials (`R.E.M.`), tablature (`B:--3--`) and fingerings (`C: x32010`).
const CHORUS_LABEL = new RegExp(
  `^[([]?(R|[Rr]efr?|REFR?|Rf|®)(?:\\.? ?(\\d)(?![\\dx×]))?(?:\\.?:|\\.(?!\\p{L}?\\.)|${AT_LINE_END})[)\\]]?`,
  'u',
);
const NUMBERED_V_LABEL = /^\[?(V)(\d)\]?$/;
const LETTER_LABEL = /^\(?(C[Hh]|[BCV*])(\d)?:(?!\|?-| ?[x\d]{6})\)?/;

function createLabel(kind: LabelKind, word: string, digits?: string): SectionLabel {
  const number = digits === undefined ? undefined : Number(digits);
  const hasUniformCase = word === word.toUpperCase() || word === word.toLowerCase();
  const name = hasUniformCase ? word.charAt(0).toUpperCase() + word.slice(1).toLowerCase() : word;
  return {
    kind,
    number,
    name: number === undefined ? name : `${name} ${number}`,
    id: `${kind === 'other' ? word.toLowerCase() : kind} ${number ?? 1}`,
  };
}

export function createDefaultLabel(
  kind: SectionKind,
  language: ChartLanguage,
  digits?: string,
): SectionLabel {
  return createLabel(kind, SECTION_NAMES[kind][language], digits);
}

function createWordMatch(text = '', word = '', digits?: string): LabelMatch | null {
  const kind = word === '' ? undefined : getLabelKind(word);
  return kind ? { label: createLabel(kind, word, digits), length: text.length } : null;
}

/** `Verse 1:`, `[Chorus]`, `REFRÉN`, `2. sloka`, `Verse II`. */
function matchWordLabel(line: string): LabelMatch | null {
  if (!/\p{L}{3}/u.test(line)) return null;
  const [ordinalText, ordinalDigits, ordinalWord] = ORDINAL_WORD_LABEL.exec(line) ?? [];
  if (ordinalWord && !isCommonInLyrics(ordinalWord)) {
    return createWordMatch(ordinalText, ordinalWord, ordinalDigits);
  }
  const [romanText, romanWord, numeral] = ROMAN_WORD_LABEL.exec(line) ?? [];
  if (romanWord && numeral && !isCommonInLyrics(romanWord)) {
    return createWordMatch(romanText, romanWord, String(ROMAN_NUMERALS.indexOf(numeral) + 1));
  }
  for (const pattern of PUNCTUATED_WORD_LABELS) {
    const [text, word, digits] = pattern.exec(line) ?? [];
    if (word) return createWordMatch(text, word, digits);
  }
  const [text, word, digits] = BARE_WORD_LABEL.exec(line) ?? [];
  return word && !isCommonInLyrics(word) ? createWordMatch(text, word, digits) : null;
}

/** `1.`, `R:`, `Ref.`, `B:`. */
function matchShortLabel(line: string, language: ChartLanguage): LabelMatch | null {
  const verse = VERSE_NUMBER.exec(line);
  if (verse) {
    return { label: createDefaultLabel('verse', language, verse[1]), length: verse[0].length };
  }
  const [text, letters = '', digits] =
    CHORUS_LABEL.exec(line) ?? LETTER_LABEL.exec(line) ?? NUMBERED_V_LABEL.exec(line) ?? [];
  if (text === undefined) return null;
  const kind = SHORT_LABEL_KINDS[letters] ?? 'chorus';
  return { label: createDefaultLabel(kind, language, digits), length: text.length };
}

/** `@mezihra:`, `Final Chorus:`, `[Guitar Solo]`, `Chorus 1A`. */
function matchCustomLabel(line: string): LabelMatch | null {
  const [text, customName = ''] = CUSTOM_LABEL.exec(line) ?? [];
  if (text !== undefined) {
    const label = createLabel(getLabelKind(customName) ?? 'other', customName.trim());
    return { label, length: text.length };
  }
  const match = QUALIFIED_LABEL.exec(line) ?? LETTERED_LABEL.exec(line);
  const name = match?.[1] ?? match?.[2];
  if (!name?.split(/[ :/-]/).some(word => getLabelKind(word) && !isCommonInLyrics(word)))
    return null;
  return { label: createLabel('other', name.trim()), length: line.length };
}

/** Reads the section label at the start of `line`, which must be trimmed. */
export function matchLabel(line: string, language: ChartLanguage): LabelMatch | null {
  return matchWordLabel(line) ?? matchShortLabel(line, language) ?? matchCustomLabel(line);
}

/** Returns null unless all of `text` is one label. */
export function parseLabel(text: string, language: ChartLanguage): SectionLabel | null {
  const match = matchLabel(text, language);
  return match?.length === text.length ? match.label : null;
}

/** The label of a ChordPro directive such as `{soc}`, `{chorus: R2}` or `{sov: Women}`. */
export function createDirectiveLabel(
  kind: SectionKind,
  value: string,
  language: ChartLanguage,
): SectionLabel {
  const name = value.replace(/^label="(.*)"$/, '$1').replace(/:$/, '');
  if (!/[\p{L}\d]/u.test(name)) return createDefaultLabel(kind, language);
  if (/^\d{1,2}\.?$/.test(name)) return createDefaultLabel(kind, language, name);
  const label = parseLabel(`${name}:`, language);
  return label ?? { kind, name, id: `${name.toLowerCase()} 1` };
}
