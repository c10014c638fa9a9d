import { AppError } from '../i18n';
import type { FileSystem } from '../platform';
import { createTaskQueue } from '../utils/taskQueue';
import { readNewestJson, writeNextJson } from './jsonFiles';

const FORMAT_VERSION = 1;

/** Named JSON documents under one directory. A name may contain slashes. */
export interface DocumentStore {
  /** Resolves with null if the document is missing or corrupt. */
  read<Data>(name: string): Promise<Data | null>;
  write(name: string, data: unknown): Promise<void>;
  /** Also deletes every document whose name starts with `name/`. */
  delete(name: string): Promise<void>;
  /** Lists the next path segment of the names that start with `name/`. */
  list(name: string): Promise<string[]>;
  /** Finishes the queued operations and rejects later writes and deletions. */
  close(): Promise<void>;
}

interface Envelope<Data> {
  formatVersion: number;
  data: Data;
}

export function createDocumentStore(fileSystem: FileSystem, rootDirectory: string): DocumentStore {
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  const getDirectory = (name: string): string => `${rootDirectory}/${name}`;

  async function readDocument<Data>(name: string): Promise<Data | null> {
    const envelope = await readNewestJson<Envelope<Data>>(fileSystem, getDirectory(name));
    if (envelope && envelope.formatVersion > FORMAT_VERSION) {
      throw new AppError(
        'storage_format_unsupported',
        `name=${name} has formatVersion=${envelope.formatVersion}, expected ${FORMAT_VERSION}`,
      );
    }
    return envelope?.data ?? null;
  }

  async function writeDocument(name: string, data: unknown): Promise<void> {
    try {
      await writeNextJson(fileSystem, getDirectory(name), { formatVersion: FORMAT_VERSION, data });
    } catch (error) {
      throw new AppError('storage_write_failed', `Cannot write name=${name}: ${String(error)}`);
    }
  }

  async function enqueueChange(change: () => Promise<void>): Promise<void> {
    if (isClosed) {
      throw new AppError('storage_write_failed', `rootDirectory=${rootDirectory} is closed`);
    }
    await enqueueTask(change);
  }

  return {
    read: name => enqueueTask(() => readDocument(name)),
    write: (name, data) => enqueueChange(() => writeDocument(name, data)),
    delete: name => enqueueChange(() => fileSystem.deletePath(getDirectory(name))),
    list: name => enqueueTask(() => fileSystem.listDirectory(getDirectory(name))),
    close: () => {
      isClosed = true;
      return enqueueTask(() => Promise.resolve());
    },
  };
}
