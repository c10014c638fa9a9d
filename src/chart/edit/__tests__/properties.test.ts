import fc from 'fast-check';

import {
  createHistory,
  getLineCells,
  getSectionLyrics,
  getSectionRanges,
  moveChord,
  moveSection,
  nudgeChord,
  recordEdit,
  redoEdit,
  setSectionLyrics,
  undoEdit,
} from '..';
import { getLyricLines, parseDirective } from '../..';

const OPTIONS = { seed: 6, numRuns: 300 };

const linePart = fc.constantFrom(
  ...['[G]', '[F G, C]', '[N.C.]', '[ Hmi ]', 'milosť', 'a\u0301no', '🎵', ' ', '\r'],
  ...['[:', ':]', '[', ']', '{x', '}', 'over the '],
);
const line = fc.oneof(
  { weight: 3, arbitrary: fc.array(linePart).map(parts => parts.join('')) },
  { weight: 1, arbitrary: fc.constantFrom('{section: A}', '{key: E}', '{x_a: [G]}', '') },
);
const chartBody = fc.array(line).map(lines => ['{section: A}', '[D]la', ...lines].join('\n'));
const move = fc.record({
  sourceSeed: fc.nat(),
  targetSeed: fc.nat(),
  direction: fc.constantFrom(null, null, -1 as const, 1 as const),
});
type Move = typeof move extends fc.Arbitrary<infer Value> ? Value : never;

function getCells(body: string) {
  return body
    .split('\n')
    .flatMap((text, lineIndex) =>
      parseDirective(text) ? [] : getLineCells(text, 'sk').map(cell => ({ ...cell, lineIndex })),
    );
}

function getBrackets(body: string) {
  return getCells(body).flatMap(({ chord, lineIndex }) =>
    chord ? [{ lineIndex, chordIndex: chord.index, content: chord.content }] : [],
  );
}

function getSortedContents(body: string) {
  return getBrackets(body)
    .map(bracket => bracket.content)
    .sort();
}

function resolveMove(body: string, { sourceSeed, targetSeed }: Move) {
  const [brackets, cells] = [getBrackets(body), getCells(body)];
  return {
    source: brackets[sourceSeed % brackets.length]!,
    target: cells[targetSeed % cells.length]!,
  };
}

function applyMove(body: string, nextMove: Move) {
  const { source, target } = resolveMove(body, nextMove);
  if (nextMove.direction === null) return moveChord(body, source, target);
  return nudgeChord(body, source, nextMove.direction)?.body ?? body;
}

it('keeps the lyrics and the chords through any sequence of moves', () => {
  const property = fc.property(chartBody, fc.array(move), (body, moves) => {
    const movedBody = moves.reduce(applyMove, body);

    expect(getLyricLines(movedBody)).toEqual(getLyricLines(body));
    expect(getSortedContents(movedBody)).toEqual(getSortedContents(body));
  });
  fc.assert(property, OPTIONS);
});

it('changes only the source line and the target line of a move', () => {
  const property = fc.property(chartBody, move, (body, nextMove) => {
    const { source, target } = resolveMove(body, nextMove);
    const getOtherLines = (text: string) =>
      text
        .split('\n')
        .filter((_line, index) => ![source.lineIndex, target.lineIndex].includes(index));

    expect(getOtherLines(moveChord(body, source, target))).toEqual(getOtherLines(body));
  });
  fc.assert(property, OPTIONS);
});

it('restores the body with undo and the moves with redo', () => {
  const property = fc.property(chartBody, fc.array(move), (body, moves) => {
    const editedHistory = moves.reduce(
      (history, nextMove) => recordEdit(history, applyMove(history.body, nextMove)),
      createHistory(body),
    );
    const undoneHistory = moves.reduce(undoEdit, editedHistory);

    expect(undoneHistory.body).toBe(body);
    expect(moves.reduce(redoEdit, undoneHistory).body).toBe(editedHistory.body);
  });
  fc.assert(property, OPTIONS);
});

it('restores the body when a section moves back', () => {
  const property = fc.property(chartBody, fc.nat(), (body, seed) => {
    const targetIndex = seed % getSectionRanges(body).length;

    expect(moveSection(moveSection(body, 0, targetIndex), targetIndex, 0)).toBe(body);
  });
  fc.assert(property, OPTIONS);
});

it('changes no other line when one line of the lyrics is edited', () => {
  const property = fc.property(chartBody, body => {
    const editedBody = setSectionLyrics(body, 0, `oh ${getSectionLyrics(body, 0)}`, 'sk');

    expect(editedBody).toBe(body.replace('[D]la', 'oh [D]la'));
  });
  fc.assert(property, OPTIONS);
});
