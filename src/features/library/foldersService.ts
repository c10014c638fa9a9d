import { type Folder, limits } from '../../api';
import type { Collection, PersonalReplica } from '../../sync';
import { createTaskQueue } from '../../utils/taskQueue';
import { getFolderPath } from './folderTree';

export interface FoldersService {
  store: Collection<Folder>['store'];
  replicaStore: PersonalReplica<Folder>['store'];
  canCreateFolder(parentId: string | null): boolean;
  createFolder(fields: Pick<Folder, 'name' | 'parentId' | 'songIds'>): Promise<Folder>;
  renameFolder(folder: Folder, name: string): Promise<Folder>;
  addSongs(folder: Folder, songIds: string[]): Promise<Folder>;
  removeSong(folder: Folder, songId: string): Promise<Folder>;
  /** The server deletes the folder's descendants with it. */
  deleteFolder(folder: Folder): Promise<void>;
}

interface FoldersServiceOptions {
  collection: Collection<Folder>;
  replica: PersonalReplica<Folder>;
  userId: string;
}

export function createFoldersService({
  collection,
  replica,
  userId,
}: FoldersServiceOptions): FoldersService {
  const { store } = collection;
  const enqueueTask = createTaskQueue();

  /** A tap can precede the previous write's end, so each change is applied to its result. */
  function changeFolder(
    folder: Folder,
    getChanges: (latest: Folder) => Partial<Folder>,
  ): Promise<Folder> {
    return enqueueTask(() => {
      const latestFolder = store.getState().items.get(folder.id) ?? folder;
      return collection.update({ ...latestFolder, ...getChanges(latestFolder) });
    });
  }

  return {
    store,
    replicaStore: replica.store,
    canCreateFolder: parentId =>
      getFolderPath(store.getState().items, parentId).length < limits.folderDepth,
    createFolder: fields => collection.create({ ...fields, userId }),
    renameFolder: (folder, name) => changeFolder(folder, () => ({ name })),
    addSongs: (folder, newSongIds) =>
      changeFolder(folder, ({ songIds }) => ({
        songIds: [...new Set([...songIds, ...newSongIds])],
      })),
    removeSong: (folder, songId) =>
      changeFolder(folder, ({ songIds }) => ({ songIds: songIds.filter(id => id !== songId) })),
    deleteFolder: collection.delete,
  };
}
