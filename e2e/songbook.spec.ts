import {
  createBand,
  createMember,
  listSongs,
  requestJson,
  createSong,
  expect,
  getSong,
  test,
} from './support';
import { LONG_PRESS_MS, openSong } from './support/songView';
import {
  createTouchscreen,
  dragChord,
  getBox,
  getButton,
  moveDragToCell,
  openVisualEditor,
  startDrag,
} from './support/visualEditor';

const VERSE =
  '{section: Verse}\n[G]Lantern on the water, carry me to the everlasting shore\n[D]Home';
const CHORUS = '{section: Chorus}\n{x_custom: kept}\n[C G]I will not fear';

test('drags chords onto named syllables of a wrapped row', async ({
  account,
  band,
  openApp,
  t,
}) => {
  const body = `${CHORUS}\n\n${VERSE}\n\n${CHORUS}`;
  const expectedVerse =
    '{section: Verse}\nLan[D]tern on the water, carry me to the everlas[Em]ting [G]shore\nHome';
  const song = await createSong(account, band, { key: 'G', body });
  const page = await openApp({ account });
  await openVisualEditor(page, t, song.title);
  await page.getByTestId('visualEditor').evaluate(element => (element.scrollTop = 120));
  const syllable = getButton(page, 'ting');
  const syllableBox = await getBox(syllable);
  expect(syllableBox.y).toBeGreaterThan((await getBox(getButton(page, 'Lan'))).y);

  await startDrag(getButton(page, t('editor.insertChord', { chord: 'Em' })));
  const pointerY = await moveDragToCell(syllable);
  const caretBox = await getBox(page.getByTestId('dropMarker'));
  await page.mouse.up();
  await dragChord(
    getButton(page, t('visualEditor.editChord', { chord: 'G' })),
    getButton(page, 'shore'),
  );
  await dragChord(
    getButton(page, t('visualEditor.editChord', { chord: 'D' })),
    getButton(page, 'tern'),
  );
  await getButton(page, t('common.save')).click();

  expect(Math.abs(caretBox.x + caretBox.width - syllableBox.x)).toBeLessThanOrEqual(1.5);
  expect(caretBox.y + caretBox.height).toBeLessThan(pointerY);
  await expect
    .poll(() => getSong(account, song.id))
    .toMatchObject({ body: body.replace(VERSE, expectedVerse) });
});

test('reorders sections by a drag that scrolls at the edge', async ({
  account,
  band,
  openApp,
  t,
}) => {
  const bridge = `{section: Bridge}${'\n[Em]la la'.repeat(6)}`;
  const song = await createSong(account, band, { body: [VERSE, bridge, CHORUS].join('\n\n') });
  const page = await openApp({ account });
  await openVisualEditor(page, t, song.title);
  const viewport = await getBox(page.getByTestId('visualEditor'));
  await expect(getButton(page, 'fear')).not.toBeInViewport();

  await getButton(page, t('visualEditor.moveSection', { name: 'Verse' })).hover();
  await page.mouse.down();
  await page.mouse.move(viewport.x + 40, viewport.y + viewport.height - 2, { steps: 8 });
  await expect(getButton(page, 'fear')).toBeInViewport();
  await page.mouse.up();
  await expect(page.getByTestId('sectionName')).toHaveText(['Bridge', 'Chorus', 'Verse']);
  await getButton(page, t('common.save')).click();

  await expect
    .poll(() => getSong(account, song.id))
    .toMatchObject({ body: [bridge, CHORUS, VERSE].join('\n\n') });
});

test('drags a chord by touch to the end of a long song', async ({ account, band, openApp, t }) => {
  const middleLines = '\nLantern on the water, carry me to the everlasting shore'.repeat(14);
  const body = `{section: Verse}\n[D]Start${middleLines}\nA men`;
  const song = await createSong(account, band, { body });
  const page = await openApp({ account, hasTouch: true });
  await openVisualEditor(page, t, song.title);
  const touchscreen = await createTouchscreen(page);
  const viewport = await getBox(page.getByTestId('visualEditor'));
  const chord = await getBox(getButton(page, t('visualEditor.editChord', { chord: 'D' })));

  await touchscreen.sendTouch('touchStart', chord.x + 10, chord.y + 20);
  await expect(page.getByTestId('dropMarker')).toBeVisible();
  await touchscreen.sendTouch('touchMove', chord.x, viewport.y + viewport.height - 2);
  await expect(getButton(page, t('editor.addSection'))).toBeInViewport({ ratio: 1 });
  await touchscreen.sendTouch('touchMove', chord.x, viewport.y + viewport.height / 2);
  await getButton(page, 'men').scrollIntoViewIfNeeded();
  const syllable = await getBox(getButton(page, 'men'));
  await touchscreen.sendTouch('touchMove', syllable.x + 10, syllable.y + syllable.height);
  await touchscreen.releaseTouch();
  await getButton(page, t('common.save')).click();

  await expect
    .poll(() => getSong(account, song.id))
    .toMatchObject({ body: `{section: Verse}\nStart${middleLines}\nA [D]men` });
});

test('acceptance 6: a line note is visible to its author only', async ({
  account,
  band,
  openApp,
}) => {
  const song = await createSong(account, band);
  const authorPage = await openApp({ account: await createMember(account, band, 'member') });
  await openSong(authorPage, song.title);
  const creation = authorPage.waitForResponse(response => response.request().method() === 'POST');

  await authorPage.getByTestId('chartLine').click({ delay: LONG_PRESS_MS });
  await authorPage.getByLabel('Your note').fill('Drums out');
  await authorPage.getByRole('button', { name: 'Save' }).click();

  await expect(authorPage.getByTestId('chart')).toContainText('Drums out');
  expect((await creation).status()).toBe(201);
  const adminPage = await openApp({ account });
  await openSong(adminPage, song.title);
  expect(await requestJson(account, 'GET', '/notes')).toMatchObject({ items: [] });
  await expect(adminPage.getByText('Drums out')).toBeHidden();
});

test('refuses a fourth folder level', async ({ account, openApp }) => {
  await createBand(account);
  const page = await openApp({ account });
  await page.getByRole('tab', { name: 'Library' }).click();
  for (const name of ['Hymns', 'Advent', 'Sunday']) {
    await page.getByRole('button', { name: 'New folder' }).first().click();
    await page.getByLabel('Folder name').fill(name);
    await page.getByRole('button', { name: 'Create' }).click();
    await page.getByRole('button', { name }).click();
  }

  await page.getByRole('button', { name: 'New folder' }).click();

  await expect(page.getByText('Folders can be nested at most 3 deep.')).toBeVisible();
  await expect(page.getByLabel('Folder name')).toBeHidden();
});

test('copies a shared song to the band and opens the copy', async ({ account, band, openApp }) => {
  const page = await openApp({ account });
  await page.getByRole('radio', { name: 'Shared database' }).click();
  await openSong(page, 'Harbour Bells');

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Copy to band' }).click();

  await expect.poll(() => listSongs(account, band)).toMatchObject([{ title: 'Harbour Bells' }]);
  await page.getByRole('button', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
});
