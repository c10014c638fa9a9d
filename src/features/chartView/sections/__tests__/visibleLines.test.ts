import type { DisplayChart } from '../../../../chart';
import { MIN_ROW_HEIGHTS_EM } from '../../lines/chartStyles';
import { getVisibleLineRange, mergeVisibleLines } from '../visibleLines';

const LINE_COUNT = 30;
const FONT_SIZE_PT = 20;
const VIEWPORT = {
  fontSizePt: FONT_SIZE_PT,
  heightPt: MIN_ROW_HEIGHTS_EM.lyrics * FONT_SIZE_PT * 9.5,
};

const lines = Array.from({ length: LINE_COUNT }, (_line, lineIndex) => ({
  type: 'lyrics' as const,
  lineIndex,
  segments: [{ label: [], text: 'la' }],
}));
const chart: DisplayChart = {
  sections: [{ id: 'section-1', name: '', lineStart: 0, lineEnd: LINE_COUNT, lines }],
};

it('covers a full viewport below the top line', () => {
  const range = getVisibleLineRange(chart, { ...VIEWPORT, topLineIndex: 5 });

  expect(range).toEqual({ firstLineIndex: 5, lastLineIndex: 15 });
});

it('includes earlier lines when the top line is near the end', () => {
  const range = getVisibleLineRange(chart, { ...VIEWPORT, topLineIndex: 27 });

  expect(range).toEqual({ firstLineIndex: 19, lastLineIndex: Infinity });
});

it('updates only the visible lines of a section', () => {
  const createSection = (text: string) => ({
    id: 'verse-1',
    name: 'Verse',
    lineStart: 0,
    lineEnd: 4,
    lines: [1, 2, 3].map(lineIndex => ({ type: 'comment' as const, lineIndex, text })),
  });
  const range = { firstLineIndex: 2, lastLineIndex: 2 };

  const section = mergeVisibleLines(createSection('new'), createSection('old'), range);

  expect(section.lines).toMatchObject([{ text: 'old' }, { text: 'new' }, { text: 'old' }]);
});
