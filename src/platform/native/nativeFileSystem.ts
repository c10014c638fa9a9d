import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileSystem } from '../fileSystem';

// iOS and Android report a missing path with different error codes, so check the path instead.
async function rethrowIfPathExists(path: string, error: unknown): Promise<void> {
  if (await exists(path)) throw error;
}

export function createNativeFileSystem(): FileSystem {
  return {
    documentsDirectory: DocumentDirectoryPath,
    cachesDirectory: CachesDirectoryPath,
    createDirectory: path => mkdir(path),
    async listDirectory(path) {
      try {
        return await readdir(path);
      } catch (error) {
        await rethrowIfPathExists(path, error);
        return [];
      }
    },
    readFile: path => readFile(path, 'utf8'),
    writeFile: (path, text) => writeFile(path, text, 'utf8'),
    moveFile: (sourcePath, destinationPath) => moveFile(sourcePath, destinationPath),
    deletePath: path => unlink(path).catch(error => rethrowIfPathExists(path, error)),
  };
}
