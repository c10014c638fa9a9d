import type { FileSystem } from '../platform';

// Neither phone platform can replace a file atomically. A value is therefore a directory of
// numbered files, and an older file is deleted only after a newer one is complete.

const NUMBERED_FILE_NAME = /^\d+\.json$/;

async function listFileNumbersDescending(
  fileSystem: FileSystem,
  directory: string,
): Promise<number[]> {
  const fileNames = await fileSystem.listDirectory(directory);
  return fileNames
    .filter(fileName => NUMBERED_FILE_NAME.test(fileName))
    .map(fileName => Number.parseInt(fileName, 10))
    .sort((left, right) => right - left);
}

function parseJsonOrNull<Value>(text: string): Value | null {
  try {
    return JSON.parse(text) as Value;
  } catch {
    return null;
  }
}

/** Reads the newest file that parses. An I/O error rejects, so that the value is not replaced. */
export async function readNewestJson<Value>(
  fileSystem: FileSystem,
  directory: string,
): Promise<Value | null> {
  for (const fileNumber of await listFileNumbersDescending(fileSystem, directory)) {
    const text = await fileSystem.readFile(`${directory}/${fileNumber}.json`);
    const value = parseJsonOrNull<Value>(text);
    if (value !== null) {
      return value;
    }
  }
  return null;
}

export async function writeNextJson(
  fileSystem: FileSystem,
  directory: string,
  value: unknown,
): Promise<void> {
  await fileSystem.createDirectory(directory);
  const oldFileNumbers = await listFileNumbersDescending(fileSystem, directory);
  const nextFileNumber = (oldFileNumbers[0] ?? 0) + 1;
  const temporaryPath = `${directory}/next.tmp`;

  await fileSystem.deletePath(temporaryPath);
  await fileSystem.writeFile(temporaryPath, JSON.stringify(value));
  await fileSystem.moveFile(temporaryPath, `${directory}/${nextFileNumber}.json`);

  // The value is stored at this point. The next write deletes any file that remains.
  await Promise.allSettled(
    oldFileNumbers.map(fileNumber => fileSystem.deletePath(`${directory}/${fileNumber}.json`)),
  );
}
