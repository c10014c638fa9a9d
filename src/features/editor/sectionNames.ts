import { type ChartLanguage, parseDirective, SECTION_KINDS, SECTION_NAMES } from '../../chart';

/** The names offered for a new section of `body`. The verse takes the first unused number. */
export function getNewSectionNames(body: string, language: ChartLanguage): string[] {
  const usedNames = new Set(body.split('\n').map(line => parseDirective(line)?.value));
  const verseName = SECTION_NAMES.verse[language];
  let verseNumber = 1;
  while (usedNames.has(`${verseName} ${verseNumber}`)) verseNumber++;

  return SECTION_KINDS.map(kind =>
    kind === 'verse' ? `${verseName} ${verseNumber}` : SECTION_NAMES[kind][language],
  );
}
