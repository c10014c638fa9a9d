import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSystem } from '../platform';
import { coalesceCalls } from '../utils/taskQueue';
import { createDocumentStore, type DocumentStore } from './documentStore';

/** The files of one user on this device. */
export interface UserStorage {
  documents: DocumentStore;
  /** For data that can be fetched again. The operating system may delete any part of it. */
  cache: DocumentStore;
  /** Loads a document into a zustand store, and writes it back after every change. */
  loadPersistedStore<State extends object>(
    name: string,
    initialState: State,
  ): Promise<StoreApi<State>>;
  /** Finishes the pending writes and rejects later ones. */
  close(): Promise<void>;
  /** Closes the storage and deletes all of its files. */
  erase(): Promise<void>;
}

interface UserStorageOptions {
  fileSystem: FileSystem;
  userId: string;
  /** Called when a persisted store cannot be written. Its state in memory stays valid. */
  onWriteError: (error: unknown) => void;
}

export function createUserStorage({
  fileSystem,
  userId,
  onWriteError,
}: UserStorageOptions): UserStorage {
  const documentsDirectory = `${fileSystem.documentsDirectory}/users/${userId}`;
  const cacheDirectory = `${fileSystem.cachesDirectory}/users/${userId}`;
  const documents = createDocumentStore(fileSystem, documentsDirectory);
  const cache = createDocumentStore(fileSystem, cacheDirectory);
  const lastWritesByName = new Map<string, Promise<void>>();

  async function loadPersistedStore<State extends object>(
    name: string,
    initialState: State,
  ): Promise<StoreApi<State>> {
    const storedState = await documents.read<State>(name);
    const store = createStore<State>(() => ({ ...initialState, ...storedState }));
    const writeState = coalesceCalls(() =>
      documents.write(name, store.getState()).catch(onWriteError),
    );
    store.subscribe(() => lastWritesByName.set(name, writeState()));
    return store;
  }

  async function closeStorage(): Promise<void> {
    await Promise.all(lastWritesByName.values());
    await Promise.all([documents.close(), cache.close()]);
  }

  async function eraseStorage(): Promise<void> {
    await closeStorage();
    await fileSystem.deletePath(documentsDirectory);
    await fileSystem.deletePath(cacheDirectory);
  }

  return { documents, cache, loadPersistedStore, close: closeStorage, erase: eraseStorage };
}
