import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ImportServer, startImportServer } from '../dev/server/importServer';
import { createAccount, expect, requestJson, type Song, test } from './support';

const WINDOWS_1250_CHART = Buffer.from('[B]Milos\x9d', 'latin1');

let server: ImportServer;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  server = await startImportServer();
});

test.afterAll(() => server.stop());

function writeChartFiles(contentsByPath: Record<string, string | Buffer>): string {
  const directory = test.info().outputPath('charts');
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}

async function findSharedSongs(title: string): Promise<Song[]> {
  const account = await createAccount({ apiUrl: server.url });
  const { items } = await requestJson<{ items: Song[] }>(account, 'GET', '/songs?shared=1');
  return items.filter(song => song.title === title);
}

test('imports a directory tree, and updates a changed song on the second run', async () => {
  const directory = writeChartFiles({
    'Blue_Door.txt': 'C    G\r\nblue door\r\n',
    'more/other.cho': '{title: Blue Door}\n[D]another song',
  });
  const firstRun = await server.runImport(directory);
  expect(firstRun.stderr).toContain('Storing songs: 2/2');
  const [song, otherSong] = await findSharedSongs('Blue Door');
  writeChartFiles({ 'Blue_Door.txt': 'C    F\nblue door' });

  const { stdout } = await server.runImport(directory);

  expect(stdout).toBe('0 added, 1 updated, 1 unchanged, 0 skipped\n');
  expect(await findSharedSongs('Blue Door')).toEqual([
    otherSong,
    expect.objectContaining({ id: song?.id, body: '{section: Verse 1}\n[C]blue [F]door' }),
  ]);
});

test('names each skipped file and the reason', async () => {
  const directory = writeChartFiles({
    '.git/notes.txt': 'text',
    'empty.cho': '{title: Empty}',
    'legacy.txt': WINDOWS_1250_CHART,
    'scan.pdf': '%PDF',
    'tempo.cho': '{tempo: 999}\n[G]la',
    'utf16.txt': Buffer.from('[G]la', 'utf16le'),
    'valid.cho': '[G]la',
  });

  const { stdout } = await server.runImport(directory);

  expect(stdout.trim().split('\n')).toEqual([
    expect.stringContaining('.git: hidden'),
    expect.stringContaining('empty.cho: has no lyrics or chords'),
    expect.stringContaining('legacy.txt: not valid utf-8'),
    expect.stringContaining('scan.pdf: extension is not one of'),
    expect.stringContaining('tempo.cho: bpm: Input should be less than or equal to 300'),
    expect.stringContaining('utf16.txt: contains NUL characters'),
    '1 added, 0 updated, 0 unchanged, 6 skipped',
  ]);
});

test('applies the encoding, language and notation options', async () => {
  const directory = writeChartFiles({ 'Milosť.txt': WINDOWS_1250_CHART });

  await server.runImport(
    directory,
    '--encoding=windows-1250',
    '--language=sk',
    '--notation=german',
  );

  expect(await findSharedSongs('Milosť')).toMatchObject([
    { key: 'Bb', body: '{section: Sloha 1}\n[B]Milosť' },
  ]);
});
