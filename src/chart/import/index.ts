export { formatDirective, hasSectionTag } from './directives';
export { importChart, type ImportedSong, type ImportOptions } from './importChart';
export { convertChordLines } from './inlineChords';
export { getKeyAfterLines } from './references';
export { deriveStoredSections, type StoredSection } from './storedSections';
export { DEFAULT_KEY } from './suggestKey';
export { detectTonality, hasPlainB, type Tonality } from './tonality';
export { SECTION_KINDS, SECTION_NAMES, type ChartLanguage } from './vocabulary';
