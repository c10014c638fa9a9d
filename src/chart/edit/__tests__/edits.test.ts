import {
  convertNotation,
  deleteSection,
  duplicateSection,
  getPaletteChords,
  moveSection,
  nudgeChord,
  renameSection,
} from '..';

const FIRST_CHORD = { lineIndex: 0, chordIndex: 0 };
const VERSE = '{section: Verse}\n[G]la\n{x_custom: 1}';
const CHORUS = '{Section:Chorus}\n{key: A}\n[A]na';
const BODY = `{x_top}\n${VERSE}\n\n${CHORUS}\n`;

it('nudges a chord over a letter with a combining accent', () => {
  expect(nudgeChord('[G]a\u0301no', FIRST_CHORD, 1)?.body).toBe('a\u0301[G]no');
});

it('follows a nudged chord past another chord', () => {
  expect(nudgeChord('[G][D]la', FIRST_CHORD, 1)).toEqual({
    body: '[D]l[G]a',
    location: { lineIndex: 0, chordIndex: 1 },
  });
});

it('does not nudge a chord out of its line', () => {
  expect(nudgeChord('[G]la', FIRST_CHORD, -1)).toBeNull();
});

it('converts every chord of a bracket to another notation', () => {
  expect(convertNotation('Bb / G/B 2x', 'english', 'german')).toBe('B / G/H 2x');
});

it('lists the triads of the key, then the other chords of the song', () => {
  const chords = getPaletteChords('[H7]a [Emi C2]b [N.C.]', 'G', 'german');

  expect(chords).toEqual(['G', 'Am', 'Hm', 'C', 'D', 'Emi', 'C2', 'H7']);
});

it('moves a section with its directives', () => {
  expect(moveSection(BODY, 1, 0)).toBe(`{x_top}\n${CHORUS}\n\n${VERSE}\n`);
});

it('moves no section above untagged lines', () => {
  expect(moveSection(`la\n${VERSE}`, 1, 0)).toBe(`la\n${VERSE}`);
});

it('duplicates a section below itself', () => {
  expect(duplicateSection(BODY, 0)).toBe(`{x_top}\n${VERSE}\n\n${VERSE}\n\n${CHORUS}\n`);
});

it.each([
  [0, CHORUS],
  [1, VERSE],
])('deletes section %i with its separator', (sectionIndex, remainingSection) => {
  expect(deleteSection(BODY, sectionIndex)).toBe(`{x_top}\n${remainingSection}\n`);
});

it('adds a tag when untagged lines are renamed', () => {
  expect(renameSection('la', 0, 'Tag {2}')).toBe('{section: Tag (2)}\nla');
});
