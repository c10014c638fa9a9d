const TAB_WIDTH_COLUMNS = 8;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Soft hyphen, zero-width space, direction marks, word joiner and byte order mark.
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const UNICODE_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;

function expandTabs(line: string): string {
  let addedColumnCount = 0;
  return line.replace(/\t/g, (_tab, index: number) => {
    const width = TAB_WIDTH_COLUMNS - ((index + addedColumnCount) % TAB_WIDTH_COLUMNS);
    addedColumnCount += width - 1;
    return ' '.repeat(width);
  });
}

/** Splits `text` into lines in which one character occupies one column. */
export function splitNormalizedLines(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .replaceAll('\0', '')
    .normalize('NFC')
    .replace(UNICODE_SPACE, ' ')
    .split(LINE_BREAK)
    .map(expandTabs);
}

export function isBlank(line: string): boolean {
  return line.trim() === '';
}
