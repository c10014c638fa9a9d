export interface FileSystem {
  /** Kept until the app is uninstalled. */
  readonly documentsDirectory: string;
  /** The operating system may delete any file in it. */
  readonly cachesDirectory: string;
  /** Creates missing parents too. Resolves if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Resolves with the names of the direct children, or with [] if the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Reads UTF-8 text. Rejects if the file is missing. */
  readFile(path: string): Promise<string>;
  /** Writes UTF-8 text, not atomically. Rejects if the parent directory is missing. */
  writeFile(path: string, text: string): Promise<void>;
  /** `destinationPath` must not exist: iOS rejects an existing destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. Resolves if the path is missing. */
  deletePath(path: string): Promise<void>;
}
