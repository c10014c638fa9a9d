export * from './chordEdits';
export * from './chordNames';
export * from './history';
export * from './lineCells';
export * from './lyricEdits';
export {
  appendSection,
  deleteSection,
  duplicateSection,
  getSectionRanges,
  moveSection,
  renameSection,
  type SectionRange,
} from './sectionEdits';
export { detectLyricsLanguage } from './syllables';
