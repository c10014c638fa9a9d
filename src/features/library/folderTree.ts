import type { Folder } from '../../api';

export type FoldersById = ReadonlyMap<string, Folder>;

/** Returns the folder's ancestors and the folder, or [] if any of them has been deleted. */
export function getFolderPath(folders: FoldersById, folderId: string | null): Folder[] {
  const path: Folder[] = [];
  for (let id = folderId; id !== null;) {
    const folder = folders.get(id);
    if (!folder) {
      return [];
    }
    path.unshift(folder);
    id = folder.parentId;
  }
  return path;
}

export function getChildFolders(
  folders: FoldersById,
  parentId: string | null,
  language: string,
): Folder[] {
  return [...folders.values()]
    .filter(folder => folder.parentId === parentId)
    .sort((left, right) => left.name.localeCompare(right.name, language));
}

/** Lists every folder under `parentId`, each followed by its own descendants. */
export function getDescendantFolders(
  folders: FoldersById,
  parentId: string | null,
  language: string,
): Folder[] {
  return getChildFolders(folders, parentId, language).flatMap(folder => [
    folder,
    ...getDescendantFolders(folders, folder.id, language),
  ]);
}
