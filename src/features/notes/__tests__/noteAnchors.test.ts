import fc from 'fast-check';

import { createNote, createSong } from '../../../../dev/testing/factories';
import { MAJOR_KEYS, parseChart, transposeBody } from '../../../chart';
import { anchorNotes, getAnchorTexts } from '../noteAnchors';

const INTRO = ['{section: Intro}', '[G] [D7] [Em]', '[C] [G/B] 2x'];
const VERSE = ['{section: Verse}', '[G]Ráno [D]svieti', 'Na [C]rie[G]ku'];
const CHORUS = ['{section: Chorus}', '[C]Carry me', '[D]Over the hills'];
const LINES = [...INTRO, ...VERSE, ...CHORUS];

function getTexts(lines: string[], key = 'G') {
  return getAnchorTexts(parseChart(lines.join('\n'), 'english'), key);
}

/** Writes a note on `lines[lineIndex]` and returns its line index in `editedLines`. */
function findNoteAfterEdit(lines: string[], lineIndex: number, editedLines: string[], key = 'G') {
  const note = createNote(createSong(), { lineIndex, lineText: getTexts(lines).get(lineIndex) });
  const { notesByLineIndex } = anchorNotes([note], getTexts(editedLines, key));
  return Array.from(notesByLineIndex.keys())[0] ?? null;
}

describe('getAnchorTexts', () => {
  it.each([
    ['Na [C]rie[G]ku  [D] padá', 'Na rieku padá'],
    ['[G] [D7] [Em]', '1 5(7) 6m'],
    ['[C] [G/B] 2x', '4 1/3 2x'],
    ['{comment: Softly}', 'Softly'],
  ])('gives %s the text %s', (line, expectedText) => {
    expect(getTexts([line]).get(0)).toBe(expectedText);
  });

  it('omits section tags, key changes and blank lines', () => {
    const texts = getTexts(['{section: Verse}', 'One', '', '{key: A}', 'Two']);

    expect(Array.from(texts.keys())).toEqual([1, 4]);
  });
});

describe('anchorNotes', () => {
  it('follows the lyric when lines are added above it', () => {
    expect(findNoteAfterEdit(VERSE, 1, LINES)).toBe(4);
  });

  it.each(['Rá[Am]no svieti[E]', 'rano,  svieti!', 'Ráno svieti'.normalize('NFD')])(
    'stays on a line that is corrected to %s',
    editedLine => {
      expect(findNoteAfterEdit(VERSE, 1, ['{section: Verse}', editedLine])).toBe(1);
    },
  );

  it.each([1, 7])('stays on line %i of a song with a repeated chorus', lineIndex => {
    const lines = [...CHORUS, ...VERSE, ...CHORUS];

    expect(findNoteAfterEdit(lines, lineIndex, ['One', 'Two', ...lines])).toBe(lineIndex + 2);
  });

  it('takes the later of two equally near matches', () => {
    expect(findNoteAfterEdit(['One', 'Two'], 1, ['Two', 'One', 'Two'])).toBe(2);
  });

  it('does not move from a deleted chord-only line to another one', () => {
    expect(findNoteAfterEdit(INTRO, 1, ['{section: Intro}', '[C] [G/B] 2x'])).toBeNull();
  });

  it('lists the note of a deleted line after the song note', () => {
    const lineNote = createNote(createSong(), { lineIndex: 1, lineText: 'Carry me' });
    const songNote = createNote(createSong());

    const { songNotes } = anchorNotes([lineNote, songNote], getTexts(VERSE));

    expect(songNotes).toEqual([songNote, lineNote]);
  });

  it('keeps two notes on one line', () => {
    const notes = ['Louder', 'Slower'].map(text =>
      createNote(createSong(), { lineIndex: 1, lineText: 'Carry me', text }),
    );

    expect(anchorNotes(notes, getTexts(CHORUS)).notesByLineIndex.get(1)).toEqual(notes);
  });

  it('follows any line through any order of sections and any saved key', () => {
    const property = fc.property(
      fc.constantFrom(...getTexts(LINES).keys()),
      fc.shuffledSubarray([INTRO, VERSE, CHORUS], { minLength: 3 }),
      fc.constantFrom(...MAJOR_KEYS),
      (lineIndex, sections, targetKey) => {
        const movedLines = sections.flat();
        const options = { sourceKey: 'G', targetKey, notation: 'english' } as const;
        const savedLines = transposeBody(movedLines.join('\n'), options).split('\n');
        const expectedIndex = movedLines.findIndex(line => line === LINES[lineIndex]);

        expect(findNoteAfterEdit(LINES, lineIndex, savedLines, targetKey)).toBe(expectedIndex);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
