import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  createSong,
  expect,
  getSong,
  listSongs,
  setConnected,
  setForeground,
  test,
} from './support';
import { getChoice } from './support/songView';
import { getButton, openEditor } from './support/visualEditor';

const CZECH_CHART = `   G          Ami
1. Ráno svítá nad řekou,
   H7        Emi
   mlha padá do trávy.
   C      D
R: Zpívej se mnou dál.
2. Večer voní po dešti.
R:`;

const ENGLISH_CHART = `[Verse 1]
G              Am
Lantern on the water,
B7       Em
carry me home.

[Chorus]
C          D
I will not fear.

[Chorus]`;

/** The 1, 2m, 3, 6m, 4 and 5 chords of both charts in each key, without suffixes. */
const ROOTS_BY_KEY = {
  C: 'C D E A F G',
  Db: 'Db Eb F Bb Gb Ab',
  D: 'D E F# B G A',
  Eb: 'Eb F G C Ab Bb',
  E: 'E F# G# C# A B',
  F: 'F G A D Bb C',
  'F#': 'F# G# A# D# B C#',
  G: 'G A B E C D',
  Ab: 'Ab Bb C F Db Eb',
  A: 'A B C# F# D E',
  Bb: 'Bb C D G Eb F',
  B: 'B C# D# G# E F#',
};
const EXPECTED_NUMBERS = ['1', '2m', '37', '6m', '4', '5', '4', '5'];

function formatGermanName(name: string) {
  return { B: 'H', Bb: 'B' }[name] ?? name;
}

async function expectAllKeys(page: Page, minorSuffix: string, formatName = (name: string) => name) {
  const suffixes = ['', minorSuffix, '7', minorSuffix, '', ''];
  for (const [key, roots] of Object.entries(ROOTS_BY_KEY)) {
    const chords = roots.split(' ').map((root, index) => formatName(root) + suffixes[index]);
    await getChoice(page, formatName(key)).click();
    await expect(page.getByTestId('chord')).toHaveText([...chords, ...chords.slice(-2)]);
  }
}

function clickButton(page: Page, name: string) {
  return getButton(page, name).click();
}

async function pasteText(page: Page, t: TFunction, text: string) {
  await page.evaluate(clipboardText => navigator.clipboard.writeText(clipboardText), text);
  await page.getByLabel(t('editor.body')).press('ControlOrMeta+V');
}

async function createPastedSong(page: Page, t: TFunction, chart: string) {
  await clickButton(page, t('songs.newSong'));
  await page.getByLabel(t('editor.title'), { exact: true }).fill('Pasted');
  await pasteText(page, t, chart);
  await clickButton(page, t('common.save'));
}

test.describe('in Czech', () => {
  test.use({ language: 'cs' });

  test('shows a pasted Czech chart in all keys and in numbers', async ({
    account,
    band,
    openApp,
    t,
  }) => {
    const page = await openApp({ account });

    await createPastedSong(page, t, CZECH_CHART);

    await expect(page.getByRole('heading', { name: /Sloka|Refrén/ })).toHaveText([
      'Sloka 1',
      'Refrén',
      'Sloka 2',
      'Refrén',
    ]);
    await expectAllKeys(page, 'mi', formatGermanName);
    await page.getByRole('switch', { name: t('chartView.nashvilleNumbers') }).click();
    await expect(page.getByTestId('chord')).toHaveText(EXPECTED_NUMBERS);
    await expect
      .poll(() => listSongs(account, band))
      .toMatchObject([
        { key: 'G', notation: 'german', body: expect.stringContaining('[H7]mlha padá [Emi]do') },
      ]);
  });
});

test('shows pasted chords over lyrics in all keys and in numbers', async ({
  account,
  band,
  openApp,
  t,
}) => {
  const page = await openApp({ account });

  await createPastedSong(page, t, ENGLISH_CHART);

  await expectAllKeys(page, 'm');
  await page.getByRole('switch', { name: t('chartView.nashvilleNumbers') }).click();
  await expect(page.getByTestId('chord')).toHaveText(EXPECTED_NUMBERS);
  await expect
    .poll(() => listSongs(account, band))
    .toMatchObject([
      { key: 'G', notation: 'english', body: expect.stringContaining('[B7]carry me [Em]home') },
    ]);
});

test('undoes the conversion of a paste that replaces the whole body', async ({
  account,
  band,
  openApp,
  t,
}) => {
  // The body begins and ends with the same characters as the pasted chart.
  const song = await createSong(account, band, { body: '[G]Morning light [D]' });
  const page = await openApp({ account });
  await openEditor(page, t, song.title);
  const bodyInput = page.getByLabel(t('editor.body'));
  await bodyInput.press('ControlOrMeta+A');
  await pasteText(page, t, ENGLISH_CHART);
  await expect(bodyInput).toHaveValue(/^\{section: Verse 1\}\n\[G\]Lantern/);

  await clickButton(page, t('common.undo'));

  await expect(bodyInput).toHaveValue(ENGLISH_CHART);
});

test('inserts chords and a section tag at the cursor', async ({ account, band, openApp, t }) => {
  const song = await createSong(account, band, { key: 'G', body: '{section: Verse 1}\nblue door' });
  const page = await openApp({ account });
  await openEditor(page, t, song.title);
  const bodyInput = page.getByLabel(t('editor.body'));

  await bodyInput.press('ControlOrMeta+End');
  await bodyInput.press('Home');
  await clickButton(page, t('editor.insertChord', { chord: 'Em' }));
  await page.keyboard.type('old ');
  await clickButton(page, t('editor.insertChord', { chord: 'D' }));
  await bodyInput.press('End');
  await clickButton(page, t('editor.addSection'));
  await clickButton(page, 'Verse 2');
  await clickButton(page, t('editor.insertChord', { chord: 'C' }));
  await clickButton(page, t('common.save'));

  await expect
    .poll(() => getSong(account, song.id))
    .toMatchObject({
      key: 'G',
      body: '{section: Verse 1}\n[Em]old [D]blue door\n{section: Verse 2}\n[C]',
    });
});

test('restores a draft after a restart and saves it offline', async ({
  account,
  band,
  openApp,
  t,
}) => {
  const song = await createSong(account, band);
  const page = await openApp({ account });
  await openEditor(page, t, song.title);
  await page.getByLabel(t('editor.title'), { exact: true }).fill('Renamed');
  await setForeground(page, false);
  await setConnected(page, false);

  await page.reload();
  await openEditor(page, t, song.title);
  await expect(page.getByText(t('editor.draft.restored'))).toBeVisible();
  await clickButton(page, t('common.save'));
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await setConnected(page, true);

  await expect.poll(() => getSong(account, song.id)).toMatchObject({ title: 'Renamed' });
});

test('deletes a song after confirmation', async ({ account, band, openApp, t }) => {
  const song = await createSong(account, band);
  const page = await openApp({ account });
  await openEditor(page, t, song.title);
  await page.getByLabel(t('editor.title'), { exact: true }).fill('Unsaved');

  await clickButton(page, t('editor.delete.action'));
  await clickButton(page, t('common.delete'));

  await expect(page.getByText(t('songs.emptyTitle'))).toBeVisible();
  await expect.poll(() => listSongs(account, band)).toEqual([]);
});
