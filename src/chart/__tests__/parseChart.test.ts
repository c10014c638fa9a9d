import { getLyricLines, getRootChanges, parseChart } from '..';

function parseSections(...lines: string[]) {
  return parseChart(lines.join('\n'), 'english').sections;
}

describe('parseChart', () => {
  it('spans a section from its tag to the next tag', () => {
    expect(
      parseSections('{section: Verse 1}', 'one', '', '{section: Chorus}', 'two'),
    ).toMatchObject([
      { name: 'Verse 1', lineStart: 0, lineEnd: 3, lines: [{ lineIndex: 1 }] },
      { name: 'Chorus', lineStart: 3, lineEnd: 5, lines: [{ lineIndex: 4 }] },
    ]);
  });

  it('makes section ids from the name and its occurrence', () => {
    const sections = parseSections('{section: Chorus}', '{section: Verse 1}', '{section: Chorus}');

    expect(sections.map(section => section.id)).toEqual(['chorus-1', 'verse-1-1', 'chorus-2']);
  });

  it('puts the lines before the first tag into an unnamed section', () => {
    expect(parseSections('[G]', '{section: Verse}')[0]).toMatchObject({
      name: '',
      lineStart: 0,
      lineEnd: 1,
    });
  });

  it('makes no section of blank lines and hidden directives', () => {
    expect(parseSections('', '{x_source: hymnal}', '{section: Verse}')).toHaveLength(1);
  });

  it('reads comments and key changes', () => {
    expect(parseSections('{comment: at 1:30}', '{Key:E}\r')[0]?.lines).toEqual([
      { type: 'comment', lineIndex: 0, text: 'at 1:30' },
      { type: 'keyChange', lineIndex: 1, key: 'E' },
    ]);
  });
});

it('getLyricLines joins split words and omits chords and directives', () => {
  expect(getLyricLines('{section: Verse}\n[C] [G]\nTvoja mi[G]losť')).toEqual(['Tvoja milosť']);
});

it('getRootChanges lists each change of root once', () => {
  expect(getRootChanges('[G][G7][C][G][D/F#]', 'english')).toEqual([
    [0, 7],
    [2, 7],
  ]);
});
