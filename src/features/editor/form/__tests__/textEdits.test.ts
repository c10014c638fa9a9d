import { applyTextEdit, detectPaste } from '../textEdits';

describe('detectPaste', () => {
  it.each([
    ['a typed letter', 'blue', 'blues'],
    ['a deletion', 'blue door', 'blue'],
    ['a completed word and a line break', 'blue d', 'blue door\n'],
  ])('ignores %s', (_name, previous, next) => {
    expect(detectPaste(previous, next, [{ start: 0, end: previous.length }])).toBeNull();
  });

  it('derives the range from the texts when no selection fits', () => {
    expect(detectPaste('ab', 'aone twob', [{ start: 8, end: 8 }])).toEqual({
      start: 1,
      end: 1,
      text: 'one two',
    });
  });

  it('takes the range from the selection when the paste begins like the text after it', () => {
    const selections = [
      { start: 10, end: 10 },
      { start: 0, end: 0 },
    ];

    expect(detectPaste('[G]a', '[Intro] C\n[G]a', selections)).toEqual({
      start: 0,
      end: 0,
      text: '[Intro] C\n',
    });
  });
});

describe('applyTextEdit', () => {
  it('replaces the range and puts the cursor after the text', () => {
    expect(applyTextEdit('a[C]b', { start: 1, end: 4, text: '[Em]' })).toEqual({
      body: 'a[Em]b',
      cursorIndex: 5,
    });
  });

  it('gives an inserted directive a line of its own', () => {
    expect(applyTextEdit('ab', { start: 1, end: 1, text: '{key: A}' }).body).toBe('a\n{key: A}\nb');
  });

  it('keeps a chord off the line of a directive', () => {
    expect(applyTextEdit('{key: A}', { start: 8, end: 8, text: '[A]' }).body).toBe('{key: A}\n[A]');
  });
});
