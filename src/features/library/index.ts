export * from './AddToFolderSheet';
export { FoldersContext, useFolders } from './contexts';
export * from './foldersService';
export { getFolderPath } from './folderTree';
export * from './FolderView';
export * from './NewFolderButton';
export * from './RootFolderList';
