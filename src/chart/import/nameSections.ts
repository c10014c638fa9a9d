import type { SourceSection } from './groupSections';
import { createDefaultLabel } from './labels';
import { SECTION_NAMES, type ChartLanguage } from './vocabulary';

function needsName({ type, label, hasText }: SourceSection, language: ChartLanguage): boolean {
  if (type === 'paragraph') return true;
  return type === 'environment' && hasText && label?.name === SECTION_NAMES.verse[language];
}

/** Numbers the unlabelled verses. A paragraph of chords among them is an intro or an interlude. */
export function nameSections(sections: SourceSection[], language: ChartLanguage): SourceSection[] {
  const verses = sections.filter(section => section.hasText && section.label?.kind === 'verse');
  const statedNumbers = new Set(verses.map(section => section.label?.number));
  const firstLyricsIndex = sections.findIndex(section => section.hasLyrics);
  let verseNumber = 0;

  return sections.map((section, index) => {
    if (!needsName(section, language)) {
      const statedNumber = section.label?.kind === 'verse' ? section.label.number : undefined;
      verseNumber = Math.max(verseNumber, statedNumber ?? 0);
      return section;
    }
    if (!section.hasLyrics && firstLyricsIndex !== -1) {
      const kind = index < firstLyricsIndex ? 'intro' : 'interlude';
      return { ...section, label: createDefaultLabel(kind, language) };
    }
    const digits = statedNumbers.has(verseNumber + 1) ? undefined : String(++verseNumber);
    return { ...section, label: createDefaultLabel('verse', language, digits) };
  });
}
