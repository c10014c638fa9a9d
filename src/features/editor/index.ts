export { DraftsContext } from './contexts';
export { createDraftsService, type DraftsService } from './draftsService';
export * from './EditForbiddenView';
export * from './SongEditor';
