export * from './PlaylistEditor';
export { insertSongsAfter, setKeyOverride } from './sectionEdits';
