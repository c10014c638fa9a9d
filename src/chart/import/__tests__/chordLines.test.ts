import { importBody } from './importBody';

describe('chords over lyrics', () => {
  it.each([
    ['two chords', 'C    G\nblue door', '[C]blue [G]door'],
    ['leading spaces', '     G\nblue door', 'blue [G]door'],
    ['an indented pair', '   C    G\n   blue door', '[C]blue [G]door'],
    ['one chord alone', 'A\nblue door', '[A]blue door'],
    ['a chord inside a word', '  Dmi\nriver', 'ri[Dmi]ver'],
    ['chords after the last word', 'C          G  D\nblue door', '[C]blue door [G] [D]'],
    ['N.C.', 'N.C. G\nblue door', '[N.C.]blue [G]door'],
    ['bar lines', '|    C    |\nblue door here', '[|]blue [C]door [|]here'],
    ['lower-case minor chords', 'a    d\nblue door', '[a]blue [d]door'],
    ['a repeat count', 'C          (2x)\nblue door', '[C]blue door [(2x)]'],
    ['a playing note with a space', 'C         (let ring)\nblue door', '[C]blue door [(let ring)]'],
    ['a suffix after a space', 'A mi      G 7\nblue door here', '[Ami]blue door [G7]here'],
    ['a alone among lower-case chords', 'e\none\na\ntwo', '[e]one\n[a]two'],
    ['a blank line after each chord line', 'C\n\none\nG\n\ntwo', '[C]one\n[G]two'],
    ['a chord above the label', 'C       G\n1. blue door', '[C]blue [G]door'],
    ['chords in parentheses', '(C)blue (Ami)door (Eva)', '[C]blue [Ami]door (Eva)'],
    ['a misspelled chord', 'C    Gxy  D\nblue door here', '[C]blue [Gxy]door [D]here'],
    ['a chord above a repeat mark', ' C\n[: blue door :]', '[:[C] blue door :]'],
  ])('converts %s', (_name, text, expectedLine) => {
    expect(importBody(text)).toBe(`{section: Verse 1}\n${expectedLine}`);
  });

  it.each([
    ['C   G/B  Am', '[C] [G/B] [Am]'],
    ['| C /// | G |', '[| C /// | G |]'],
    ['G - D - Em', '[G - D - Em]'],
    ['G, D, Em', '[G] [D] [Em]'],
    ['G D 4 x', '[G] [D] [4 x]'],
    ['G % D %', '[G % D %]'],
    ['[: C G :]', '[: [C] [G] :]'],
  ])('brackets %s when no lyrics follow', (text, expectedLine) => {
    expect(importBody(text)).toBe(`{section: Verse 1}\n${expectedLine}`);
  });

  it('keeps a chord line apart from a line that has its own chords', () => {
    expect(importBody('C G\n[D]blue door')).toBe('{section: Verse 1}\n[C] [G]\n[D]blue door');
  });

  it('counts the columns of a label on the lyric line', () => {
    expect(importBody('   C    G\n1. blue door')).toBe('{section: Verse 1}\n[C]blue [G]door');
  });

  it('counts the columns of a label on the chord line', () => {
    expect(importBody('R: C    G\n   blue door')).toBe('{section: Chorus}\n[C]blue [G]door');
  });
});

describe('lyrics', () => {
  it.each([
    'A ja viem',
    'Am I yours',
    'a',
    'A-a-a',
    'His',
    'End',
    'R.E.M. on the radio',
    'Bridge of stone',
    '3:16 is the hour',
    '/: blue door :/',
    '[: blue door :]',
    '|: blue door :|',
    'e|--0--2--|',
    'B:--1--3--',
  ])('keeps %s as typed', line => {
    expect(importBody(`${line}\nopen wide`)).toBe(`{section: Verse 1}\n${line}\nopen wide`);
  });
});

describe('text encodings', () => {
  const text = 'C       G\nžltá čí ruža\nD\nkvitne';

  it.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['a byte order mark', `\ufeff${text}`],
    ['non-breaking spaces', text.replaceAll(' ', '\u00a0')],
    ['tabs', text.replace(/ +/, '\t')],
    ['decomposed accents', text.normalize('NFD')],
    ['trailing spaces', text.replaceAll('\n', '  \n')],
    ['double line spacing', text.replaceAll('\n', '\n\n')],
  ])('accepts %s', (_name, variant) => {
    expect(importBody(variant)).toBe('{section: Verse 1}\n[C]žltá čí [G]ruža\n[D]kvitne');
  });
});

describe('a body with section tags', () => {
  it('gets its chord lines converted', () => {
    expect(importBody('{section: A}\nC    G\nblue door')).toBe('{section: A}\n[C]blue [G]door');
  });

  it('keeps a lone word that looks like a chord', () => {
    const body = '{section: A}\nAm\nI yours';

    expect(importBody(body)).toBe(body);
  });
});
