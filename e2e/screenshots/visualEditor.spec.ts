import { createSong } from '../support';
import { captureScreen, test } from '../support/screenshots';
import { getChoice } from '../support/songView';
import { getButton, moveDragToCell, openVisualEditor, startDrag } from '../support/visualEditor';

const BODY = `{section: Verse 1}
A[G]mazing [G7]grace, how [C]sweet the [G]sound
That saved a [Em]wretch like [D]me, by the [Cmaj7/G]ri[Dm7]ver of life[G][D]
{comment: softly}
[G] [D/F#] [Em C]

{section: Verse 2}
{key: A}
'Twas [A]grace that [A7]taught my [D]heart to [A]fear`;

test('visual editor', async ({ account, band, openApp, t }) => {
  const song = await createSong(account, band, { title: 'A Hymn', key: 'G', body: BODY });
  const page = await openApp({ account });
  await openVisualEditor(page, t, song.title);
  await startDrag(getButton(page, t('editor.insertChord', { chord: 'Am' })));
  await moveDragToCell(getButton(page, 'how'));
  await captureScreen(page, 'visual-drag');
  await page.mouse.up();

  await getButton(page, t('visualEditor.editChord', { chord: 'G7' })).click();
  await captureScreen(page, 'visual-chord');
  await getChoice(page, t('visualEditor.parts.suffix')).click();
  await captureScreen(page, 'visual-suffix');
  await getButton(page, t('visualEditor.moveChord')).click();
  await getButton(page, 'Verse 1').click();
  await captureScreen(page, 'visual-move');

  await getButton(page, t('visualEditor.sectionMenu', { name: 'Verse 2' })).click();
  await captureScreen(page, 'visual-menu');
  await getButton(page.getByRole('dialog'), t('visualEditor.editLyrics')).click();
  await page.getByLabel(t('visualEditor.lyrics')).waitFor();
  await captureScreen(page, 'visual-lyrics');
});

test('visual editor sheets, landscape and tablet', async ({ account, band, openApp, t }) => {
  const song = await createSong(account, band, { title: 'A Hymn', key: 'G', body: BODY });
  const page = await openApp({ account, safeAreaInsets: { top: 0, bottom: 0 } });
  const closeButton = getButton(page.getByRole('dialog'), t('common.close'));
  await openVisualEditor(page, t, song.title);
  await getButton(page, t('visualEditor.otherChord')).click();
  await captureScreen(page, 'visual-new-chord');
  await closeButton.click();

  await getButton(page, t('visualEditor.sectionMenu', { name: 'Verse 1' })).click();
  await getButton(page, t('visualEditor.rename')).click();
  await page.getByLabel(t('visualEditor.sectionName')).waitFor();
  await captureScreen(page, 'visual-rename');
  await closeButton.click();

  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'visual-landscape');
  await page.setViewportSize({ width: 820, height: 1180 });
  await captureScreen(page, 'visual-tablet');
});

test('empty visual editor', async ({ account, openApp, t }) => {
  const page = await openApp({ account });
  await getButton(page, t('songs.newSong')).click();
  await getChoice(page, t('editor.tabs.visual')).click();
  await captureScreen(page, 'visual-empty');
});
