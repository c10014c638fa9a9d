import type { Page } from '@playwright/test';

import { MAJOR_KEYS } from '../src/chart';
import { createSong, expect, requestJson, test } from './support';
import { getChoice, openSong } from './support/songView';

const LINES = [
  '[G]Ľúbim ťa, [C]Ôsmy deň, mi[D7]losť a [Em]řeka Ů, ktorá tečie [G/B]ďaleko za obzor',
  '[Cmaj7/G]ri[Dm7]ver and [Am7(b5)/Eb]I am here',
  '[G][C][D]Adjacent and after the last word[Em][Am7] [D7sus4]',
  '[G][Cmaj7][D/F#][Em7][Am7][Bm7][Cadd9][Dsus4][G/B][F#dim]',
  '[| G /// | C /// | D7 /// | Em /// | Am /// | D /// |]',
  '[G]Najneobhospodaro[Cmaj7]vávateľnejšieho[D]najneobhospodarovávateľnejšieho',
  '[N.C.]Stop [E riff] then[G] go',
];
const BODY = ['{section: Verse}', ...LINES].join('\n');
const EXPECTED_CHARACTERS = LINES.flatMap(line =>
  Array.from(line.matchAll(/\]([^[\s]?)/g), match => match[1]),
);
const TOLERANCE_PT = 1;
// The top of a lyric's box, which no glyph reaches.
const LEADING_FRACTION = 0.12;

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Measures each chord and the first character of the lyric that follows it. */
function measureChords(page: Page) {
  return page.getByTestId('chord').evaluateAll(chords =>
    chords.map(chord => {
      const textNode = chord.parentElement?.querySelector('[data-testid=lyric]')?.firstChild;
      const box: Box = chord.getBoundingClientRect().toJSON();
      if (!textNode) return { text: chord.textContent, character: '', box, characterBox: null };
      const range = new Range();
      range.setStart(textNode, 0);
      range.setEnd(textNode, 1);
      const characterBox: Box = range.getBoundingClientRect().toJSON();
      return { text: chord.textContent, character: range.toString().trim(), box, characterBox };
    }),
  );
}

function findOffScreenTexts(page: Page) {
  return page.getByTestId(/^(chord|lyric)$/).evaluateAll(elements =>
    elements.flatMap(element => {
      const range = new Range();
      range.selectNodeContents(element);
      const { left, right } = range.getBoundingClientRect();
      return left < 0 || right > innerWidth ? [element.textContent] : [];
    }),
  );
}

function areTouching(a: Box, b: Box) {
  return (
    a.left < b.right + TOLERANCE_PT &&
    b.left < a.right + TOLERANCE_PT &&
    a.top < b.bottom &&
    b.top < a.bottom
  );
}

function isDirectlyAbove(chord: Box, character: Box) {
  const overlapPt = chord.bottom - character.top;
  const leadingPt = (character.bottom - character.top) * LEADING_FRACTION;
  const isAligned = Math.abs(chord.left - character.left) <= TOLERANCE_PT;
  return isAligned && overlapPt >= 0 && overlapPt <= leadingPt + TOLERANCE_PT;
}

async function expectAlignedChart(page: Page) {
  const chords = await measureChords(page);
  const misaligned = chords.filter(
    ({ box, characterBox }) => characterBox && !isDirectlyAbove(box, characterBox),
  );
  const touching = chords.filter(a => chords.some(b => a !== b && areTouching(a.box, b.box)));

  expect(chords.map(chord => chord.character)).toEqual(EXPECTED_CHARACTERS);
  expect(misaligned).toEqual([]);
  expect(touching).toEqual([]);
  expect(await findOffScreenTexts(page)).toEqual([]);
}

for (const textSize of [12, 19, 40]) {
  for (const width of [320, 390]) {
    test(`aligns chords at size ${textSize} and width ${width}`, async ({
      account,
      band,
      openApp,
      t,
    }) => {
      const song = await createSong(account, band, { body: BODY });
      await requestJson(account, 'PATCH', '/users/me', { textSize });
      const page = await openApp({ account, viewport: { width, height: 700 } });
      await openSong(page, song.title);
      await expect(page.getByTestId('lyric').first()).toHaveCSS('font-size', `${textSize}px`);

      for (const key of MAJOR_KEYS) {
        await getChoice(page, key).click();
        await expect(page.getByTestId('chord').first()).toHaveText(key);
        await expectAlignedChart(page);
      }
      await page.getByRole('switch', { name: t('chartView.nashvilleNumbers') }).click();
      await expect(page.getByTestId('chord').first()).toHaveText('1');
      await expectAlignedChart(page);
    });
  }
}

test('joins syllables only where a wide chord splits the word', async ({
  account,
  band,
  openApp,
}) => {
  const song = await createSong(account, band, { body: '[Cmaj7/G]ri[Dm7]ver [G]morn[C]ing' });
  const page = await openApp({ account });
  await openSong(page, song.title);

  const isLongerThanSyllable = await page.getByTestId('syllableConnector').evaluateAll(hairlines =>
    hairlines.map(hairline => {
      const syllableBox = hairline.nextElementSibling?.getBoundingClientRect();
      return hairline.getBoundingClientRect().right > Number(syllableBox?.right);
    }),
  );

  expect(isLongerThanSyllable).toEqual([true, false]);
});

test('gives a chord-only line no lyric row', async ({ account, band, openApp }) => {
  const song = await createSong(account, band, { body: '[G] [D]\nHello' });
  const page = await openApp({ account });
  await openSong(page, song.title);

  const [chordLineHeight, lyricLineHeight] = await page
    .getByTestId('chartLine')
    .evaluateAll(lines => lines.map(line => line.clientHeight));

  expect(chordLineHeight).toBeLessThan(Number(lyricLineHeight));
});
