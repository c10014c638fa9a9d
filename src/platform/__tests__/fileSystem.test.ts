import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { createNativeFileSystem } from '../native/nativeFileSystem';

// Node's file system, with the rejections of the library's iOS module.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, mkdtempSync, promises } = jest.requireActual('node:fs');
  const { tmpdir } = jest.requireActual('node:os');
  return {
    DocumentDirectoryPath: mkdtempSync(`${tmpdir()}/kvinta-documents-`),
    exists: async path => existsSync(path),
    mkdir: path => promises.mkdir(path, { recursive: true }),
    readdir: promises.readdir,
    readFile: promises.readFile,
    writeFile: promises.writeFile,
    unlink: path => promises.rm(path, { recursive: true }),
    moveFile: async (sourcePath, destinationPath) => {
      if (existsSync(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
      await promises.rename(sourcePath, destinationPath);
    },
  };
});

afterAll(() => rm(createNativeFileSystem().documentsDirectory, { recursive: true }));

describe.each([
  ['fake', createFakeFileSystem],
  ['native', createNativeFileSystem],
])('%s file system', (_name, createFileSystem) => {
  const fileSystem = createFileSystem();
  let directory;

  beforeEach(async () => {
    directory = `${fileSystem.documentsDirectory}/${randomUUID()}`;
    await fileSystem.createDirectory(directory);
  });

  it('reads back non-ASCII text', async () => {
    await fileSystem.writeFile(`${directory}/a`, 'Milosť, řeka 🎸');

    expect(await fileSystem.readFile(`${directory}/a`)).toBe('Milosť, řeka 🎸');
  });

  it('replaces the text of an existing file', async () => {
    await fileSystem.writeFile(`${directory}/a`, 'long text');
    await fileSystem.writeFile(`${directory}/a`, 'short');

    expect(await fileSystem.readFile(`${directory}/a`)).toBe('short');
  });

  it('rejects a read of a missing file', async () => {
    await expect(fileSystem.readFile(`${directory}/missing`)).rejects.toThrow('ENOENT');
  });

  it('rejects a write into a missing directory', async () => {
    await expect(fileSystem.writeFile(`${directory}/missing/a`, '')).rejects.toThrow('ENOENT');
  });

  it('creates missing parent directories', async () => {
    await fileSystem.createDirectory(`${directory}/a/b`);

    expect(await fileSystem.listDirectory(`${directory}/a`)).toEqual(['b']);
  });

  it('keeps the files of a directory that is created again', async () => {
    await fileSystem.writeFile(`${directory}/a`, '');
    await fileSystem.createDirectory(directory);

    expect(await fileSystem.listDirectory(directory)).toEqual(['a']);
  });

  it('lists only direct children', async () => {
    await fileSystem.createDirectory(`${directory}/a`);
    await fileSystem.writeFile(`${directory}/a/b`, '');

    expect(await fileSystem.listDirectory(directory)).toEqual(['a']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await fileSystem.listDirectory(`${directory}/missing`)).toEqual([]);
  });

  it('moves a file', async () => {
    await fileSystem.writeFile(`${directory}/a`, 'text');
    await fileSystem.moveFile(`${directory}/a`, `${directory}/b`);

    expect(await fileSystem.listDirectory(directory)).toEqual(['b']);
    expect(await fileSystem.readFile(`${directory}/b`)).toBe('text');
  });

  it('rejects a move onto an existing file', async () => {
    await fileSystem.writeFile(`${directory}/a`, '');
    await fileSystem.writeFile(`${directory}/b`, '');

    await expect(fileSystem.moveFile(`${directory}/a`, `${directory}/b`)).rejects.toThrow('EEXIST');
  });

  it('deletes a directory recursively, but no sibling with the same prefix', async () => {
    await fileSystem.createDirectory(`${directory}/a`);
    await fileSystem.writeFile(`${directory}/a/b`, '');
    await fileSystem.writeFile(`${directory}/ab`, '');
    await fileSystem.deletePath(`${directory}/a`);

    expect(await fileSystem.listDirectory(directory)).toEqual(['ab']);
    expect(await fileSystem.listDirectory(`${directory}/a`)).toEqual([]);
  });

  it('resolves a deletion of a missing path', async () => {
    await expect(fileSystem.deletePath(`${directory}/missing`)).resolves.toBeUndefined();
  });
});
