import type { FileSystem } from '../../src/platform';

/** The text of a file, or null for a directory. */
export type FileSystemEntry = string | null;

export interface FakeFileSystemOptions {
  initialEntries?: Iterable<[path: string, entry: FileSystemEntry]>;
  /** Awaited after each change. `entry` is undefined for a deleted path. */
  onChange?: (path: string, entry: FileSystemEntry | undefined) => Promise<void>;
}

export interface FakeFileSystem extends FileSystem {
  /** Returns the absolute path of every file, sorted. */
  listFilePaths(): string[];
  /** While true, `writeFile` rejects. */
  setDiskFull(isDiskFull: boolean): void;
}

const DOCUMENTS_DIRECTORY = '/documents';
const CACHES_DIRECTORY = '/caches';

function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** Rejects whatever either iOS or Android rejects, so that code that passes here runs on both. */
export function createFakeFileSystem(options: FakeFileSystemOptions = {}): FakeFileSystem {
  const entries = new Map(options.initialEntries);
  entries.set(DOCUMENTS_DIRECTORY, null).set(CACHES_DIRECTORY, null);
  let isDiskFull = false;

  async function setEntry(path: string, entry: FileSystemEntry): Promise<void> {
    entries.set(path, entry);
    await options.onChange?.(path, entry);
  }

  async function deleteEntry(path: string): Promise<void> {
    entries.delete(path);
    await options.onChange?.(path, undefined);
  }

  function getFileText(path: string): string {
    const entry = entries.get(path);
    if (typeof entry !== 'string') throw new Error(`ENOENT: no file at path=${path}`);
    return entry;
  }

  function assertWritable(path: string): void {
    if (entries.get(getParentPath(path)) !== null) {
      throw new Error(`ENOENT: no parent directory for path=${path}`);
    }
    if (entries.get(path) === null) throw new Error(`EISDIR: path=${path} is a directory`);
  }

  async function createDirectory(path: string): Promise<void> {
    if (path === '' || entries.get(path) === null) return;
    if (entries.has(path)) throw new Error(`EEXIST: path=${path} is a file`);
    await createDirectory(getParentPath(path));
    await setEntry(path, null);
  }

  function findPaths(predicate: (path: string) => boolean): string[] {
    return [...entries.keys()].filter(predicate);
  }

  return {
    documentsDirectory: DOCUMENTS_DIRECTORY,
    cachesDirectory: CACHES_DIRECTORY,
    createDirectory,
    async listDirectory(path) {
      const childPaths = findPaths(candidate => getParentPath(candidate) === path);
      return childPaths.map(childPath => childPath.slice(path.length + 1));
    },
    readFile: async path => getFileText(path),
    async writeFile(path, text) {
      assertWritable(path);
      if (isDiskFull) throw new Error(`ENOSPC: no space left to write path=${path}`);
      await setEntry(path, text);
    },
    async moveFile(sourcePath, destinationPath) {
      const text = getFileText(sourcePath);
      assertWritable(destinationPath);
      if (entries.has(destinationPath)) {
        throw new Error(`EEXIST: destinationPath=${destinationPath} exists`);
      }
      await Promise.all([setEntry(destinationPath, text), deleteEntry(sourcePath)]);
    },
    async deletePath(path) {
      const paths = findPaths(candidate => candidate === path || candidate.startsWith(`${path}/`));
      await Promise.all(paths.map(deleteEntry));
    },
    listFilePaths: () => findPaths(path => entries.get(path) !== null).sort(),
    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
