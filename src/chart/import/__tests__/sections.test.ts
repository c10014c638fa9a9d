import { importBody } from './importBody';

describe('labels', () => {
  it.each([
    ['sk', 'Sloha 1'],
    ['cs', 'Sloka 1'],
    ['en', 'Verse 1'],
  ] as const)('names a numbered verse in %s', (language, expectedName) => {
    expect(importBody('1. [G]Ráno', { language })).toBe(`{section: ${expectedName}}\n[G]Ráno`);
  });

  it.each([
    ['R:', 'Refrén'],
    ['R.', 'Refrén'],
    ['R1:', 'Refrén 1'],
    ['Ref.', 'Refrén'],
    ['Ref.:', 'Refrén'],
    ['B:', 'Bridge'],
    ['C:', 'Coda'],
    ['@mezihra:', 'Mezihra'],
  ])('reads the short label %s', (label, expectedName) => {
    const body = importBody(`${label} [G]Ráno`, { language: 'cs' });

    expect(body).toBe(`{section: ${expectedName}}\n[G]Ráno`);
  });

  it.each([
    ['Verse 1:', 'Verse 1'],
    ['[Chorus]', 'Chorus'],
    ['REFRÉN', 'Refrén'],
    ['2. sloka', 'Sloka 2'],
    ['[Pre-Chorus]', 'Pre-Chorus'],
    ['pre chorus 2:', 'Pre chorus 2'],
    ['Verse II', 'Verse 2'],
    ['V3', 'Verse 3'],
    ['CH:', 'Chorus'],
    ['Chorus 1A', 'Chorus 1A'],
    ['[Hook]', 'Hook'],
    ['(Bridge)', 'Bridge'],
    ['Final Chorus:', 'Final Chorus'],
    ['[Guitar Solo]', 'Guitar Solo'],
    ['{c: Chorus}', 'Chorus'],
  ])('reads the word label %s', (label, expectedName) => {
    expect(importBody(`${label}\n[G]door`)).toBe(`{section: ${expectedName}}\n[G]door`);
  });

  it('keeps a playing note beside a label as a comment', () => {
    expect(importBody('Bridge (softly)\none')).toBe('{section: Bridge}\n{comment: softly}\none');
  });

  it.each(['Repeat Chorus 2x', '(Opakovať refrén 2x)', '2x Ref.'])(
    'copies the chorus for %s',
    line => {
      expect(importBody(`R: sing\n\n${line}`)).toMatch(/\}\n\{comment: 2x\}\nsing$/);
    },
  );

  it('does not count tablature as a verse', () => {
    expect(importBody('e|--0--|\n\none')).toBe(
      '{section: Intro}\ne|--0--|\n\n{section: Verse 1}\none',
    );
  });

  it('keeps the chords of an intro out of the lyrics below it', () => {
    expect(importBody('Intro: G D\nblue door')).toBe(
      '{section: Intro}\n[G] [D]\n\n{section: Verse 1}\nblue door',
    );
  });

  it('gives each label its paragraph when the chart puts a blank line after labels', () => {
    expect(importBody('[Chorus]\n\none\n\n[Chorus]\n\ntwo')).toBe(
      '{section: Chorus}\none\n\n{section: Chorus}\ntwo',
    );
  });
});

describe('ChordPro environments', () => {
  it.each([
    ['{soc}', '{eoc}', 'Chorus'],
    ['{sov}', '{eov}', 'Verse 1'],
    ['{start_of_bridge: Tag}', '{end_of_bridge}', 'Tag'],
    ['{start_of_verse label="Women"}', '{end_of_verse}', 'Women'],
    ['{soc}\nR2:', '{eoc}', 'Chorus 2'],
    ['Chorus:\n{soc}', '{eoc}', 'Chorus'],
  ])('converts %j', (start, end, expectedName) => {
    expect(importBody(`${start}\none\n\ntwo\n${end}`)).toBe(
      `{section: ${expectedName}}\none\n\ntwo`,
    );
  });

  it('starts a verse after the end of an environment', () => {
    expect(importBody('{soc}one{eoc}\ntwo')).toBe(
      '{section: Chorus}\none\n\n{section: Verse 1}\ntwo',
    );
  });
});

describe('unlabelled text', () => {
  it('makes one verse of each paragraph', () => {
    expect(importBody('\none\n\n\ntwo\n')).toBe(
      '{section: Verse 1}\none\n\n{section: Verse 2}\ntwo',
    );
  });

  it('numbers the verses around a labelled chorus', () => {
    expect(importBody('one\n\nR: sing\n\ntwo')).toBe(
      '{section: Verse 1}\none\n\n{section: Chorus}\nsing\n\n{section: Verse 2}\ntwo',
    );
  });

  it('continues the section when the chart labels its verses', () => {
    expect(importBody('1. one\n\nmore')).toBe('{section: Verse 1}\none\n\nmore');
  });

  it('names a leading paragraph of chords an intro', () => {
    expect(importBody('G D\n\none')).toBe('{section: Intro}\n[G] [D]\n\n{section: Verse 1}\none');
  });

  it('adds no section before the first label when pasted inside a section', () => {
    const body = importBody('C\none\n\ntwo\nR: sing', { isInsideSection: true });

    expect(body).toBe('[C]one\n\ntwo\n\n{section: Chorus}\nsing');
  });

  it('returns an empty body for blank text', () => {
    expect(importBody(' \n\n')).toBe('');
  });
});

it('leaves a body in the stored format unchanged', () => {
  const body = '{x_source: hymnal}\n{section: A}\n{key: E}\n1. [E]one \n\n\nR:\n{section: A}\n';

  expect(importBody(body)).toBe(body);
});

it.each([
  ['(repeat twice)', '{comment: repeat twice}'],
  ['(opakovať 2x)', '{comment: opakovať 2x}'],
  ['(opakovat třikrát)', '{comment: opakovat třikrát}'],
  ['(repeat the sounding joy)', '(repeat the sounding joy)'],
])('imports the line %s as %s', (line, expectedLine) => {
  expect(importBody(`[G]la\n${line}`)).toContain(`[G]la\n${expectedLine}`);
});

it('makes no verse of a copyright footer', () => {
  expect(importBody('[G]la\n\nCCLI Song # 1234\n© 2020 Anna')).toBe(
    '{section: Verse 1}\n[G]la\n{comment: CCLI Song # 1234}\n{comment: © 2020 Anna}',
  );
});
