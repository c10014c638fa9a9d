import { importBody } from './importBody';

function importLastSection(text: string) {
  return importBody(text).split('\n\n').pop();
}

describe('section references', () => {
  it.each(['{chorus}', '(R:)', 'R:', 'Chorus', '[Chorus]'])(
    'copies the chorus for %s',
    reference => {
      expect(importLastSection(`R: [G]sing\n2. two\n${reference}`)).toBe(
        '{section: Chorus}\n[G]sing',
      );
    },
  );

  it('selects the chorus by its number', () => {
    expect(importLastSection('R1: one\nR2: two\n{chorus: R1}')).toBe('{section: Chorus 1}\none');
  });

  it('copies a verse under a new number', () => {
    expect(importLastSection('1. one\n2. two\n3.=1.')).toBe('{section: Verse 3}\none');
  });

  it('transposes the copy to the current key', () => {
    expect(importLastSection('{key: G}\nR: [G]sing [D/F#]on\n\n{key: A}\n{chorus}')).toBe(
      '{section: Chorus}\n{key: A}\n[A]sing [E/G#]on',
    );
  });

  it('keeps a repeat count as a comment', () => {
    expect(importLastSection('R: sing\n\nR: 2x')).toBe('{section: Chorus}\n{comment: 2x}\nsing');
  });

  it('reads the paragraph after a reference as a verse', () => {
    expect(importBody('R: sing\n\nR:\n\none')).toBe(
      '{section: Chorus}\nsing\n\n{section: Chorus}\nsing\n\n{section: Verse 1}\none',
    );
  });

  it('keeps the tag when there is no section to copy', () => {
    expect(importLastSection('1. one\nR:')).toBe('{section: Chorus}');
  });

  it('bounds the output of many references to a long section', () => {
    const text = `R: ${'la '.repeat(8_000)}\n${'R:\n'.repeat(8_000)}`;

    expect(importBody(text).length).toBeLessThan(text.length * 10);
  });
});

describe('chord references', () => {
  it('takes the nth chord of the verses', () => {
    expect(importLastSection('1. [G]one [D]two\nR: [C]sing\n2. [%]three [%]four')).toBe(
      '{section: Verse 2}\n[G]three [D]four',
    );
  });

  it('drops a reference that has no chord', () => {
    expect(importLastSection('1. [G]one\n2. [%]two [%]three')).toBe(
      '{section: Verse 2}\n[G]two three',
    );
  });

  it('transposes the chord to the current key', () => {
    expect(importLastSection('1. [G]one\n{key: A}\n2. [%]two')).toBe(
      '{section: Verse 2}\n{key: A}\n[A]two',
    );
  });
});
