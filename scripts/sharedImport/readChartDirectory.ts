import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Options } from './options';
import { isHidden, readChartFile, type SongContent } from './readChartFile';

/** The input of the server's `kvinta.shared_import` command. */
export interface ImportBatch {
  files: { path: string; song: SongContent }[];
  skippedFiles: { path: string; reason: string }[];
}

const PROGRESS_INTERVAL_FILES = 250;

/** Returns a hidden directory or a symbolic link as one path, without descending into it. */
function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    return entry.isDirectory() && !isHidden(entryPath) ? listFilePaths(entryPath) : [entryPath];
  });
}

export function readChartDirectory(options: Options): ImportBatch {
  const filePaths = listFilePaths(options.directory).sort();
  const batch: ImportBatch = { files: [], skippedFiles: [] };
  filePaths.forEach((filePath, index) => {
    try {
      batch.files.push({ path: filePath, song: readChartFile(filePath, options) });
    } catch (error) {
      batch.skippedFiles.push({ path: filePath, reason: (error as Error).message });
    }
    const readCount = index + 1;
    if (readCount % PROGRESS_INTERVAL_FILES === 0 || readCount === filePaths.length) {
      console.error(`Reading files: ${readCount}/${filePaths.length}`);
    }
  });
  return batch;
}
