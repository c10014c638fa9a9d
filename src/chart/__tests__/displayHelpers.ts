import { createDisplayChart, parseChart, type DisplayOptions } from '..';

export function getDisplayLines(body: string, options: Partial<DisplayOptions>) {
  const { writtenKey = 'G' } = options;
  const chart = createDisplayChart(parseChart(body, 'english'), {
    writtenKey,
    displayKey: writtenKey,
    capo: 0,
    spelling: 'byKey',
    notation: 'english',
    mode: 'chords',
    ...options,
  });
  return chart.sections.flatMap(section => section.lines);
}

/** The displayed labels, joined by spaces, with `^` before raised text. */
export function getLabels(body: string, options: Partial<DisplayOptions>) {
  return getDisplayLines(body, options)
    .flatMap(line => (line.type === 'lyrics' ? line.segments : []))
    .map(({ label }) => label.map(part => (part.type === 'superscript' ? '^' : '') + part.text))
    .map(texts => texts.join(''))
    .join(' ');
}
