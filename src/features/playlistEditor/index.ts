export { PlaylistDraftsContext } from './contexts';
export { createPlaylistDraftsService, type PlaylistDraftsService } from './playlistDraftsService';
export * from './PlaylistEditor';
export { insertSongsAfter, setKeyOverride } from './sectionEdits';
export * from './songLimit';
