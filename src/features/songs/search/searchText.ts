// Apostrophes and hyphens are dropped, so that "twas" finds "’Twas" and "aleluja" "A-le-lu-ja".
const IGNORED_CHARACTERS = /[\u0300-\u036f'’‘`´\u00ad\u200b_-]/g;
const SEPARATOR_RUNS = /[^\p{L}\p{N}]+/gu;

export interface TextRange {
  startIndex: number;
  endIndex: number;
}

/** Lower-cases `text`, removes diacritics, and reduces each run of punctuation to one space. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(SEPARATOR_RUNS, ' ');
}

/** Returns the length of the longest prefix of `text` that normalizes to `normalizedLength`. */
function findPrefixLength(text: string, normalizedLength: number): number {
  let minLength = 0;
  let maxLength = text.length;
  while (minLength < maxLength) {
    const length = Math.ceil((minLength + maxLength) / 2);
    if (normalizeSearchText(text.slice(0, length)).length <= normalizedLength) {
      minLength = length;
    } else {
      maxLength = length - 1;
    }
  }
  return minLength;
}

/** Locates the first match of `normalizedQuery` in the original `text`. */
export function findMatchRange(text: string, normalizedQuery: string): TextRange | null {
  const matchIndex = normalizeSearchText(text).indexOf(normalizedQuery);
  if (normalizedQuery === '' || matchIndex === -1) {
    return null;
  }
  return {
    startIndex: findPrefixLength(text, matchIndex),
    endIndex: findPrefixLength(text, matchIndex + normalizedQuery.length),
  };
}
