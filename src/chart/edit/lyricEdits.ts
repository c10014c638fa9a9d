import type { ChartLanguage } from '../import';
import { parseDirective } from '../syntax';
import { alignSequences } from './alignSequences';
import { type ChordLine, formatChordLine, parseChordLine } from './chordLine';
import { editSection, getSectionRanges } from './sectionEdits';
import { transferChords } from './transferChords';

/** False for a directive and a chord-only line, which an edit of the lyrics keeps as they are. */
function isEditable(line: ChordLine): boolean {
  const isChordOnly = line.chords.length > 0 && line.lyrics.trim() === '';
  return !isChordOnly && !parseDirective(formatChordLine(line));
}

export function getSectionLyrics(body: string, sectionIndex: number): string {
  const section = getSectionRanges(body)[sectionIndex];
  if (!section) return '';
  const lines = body.split('\n').slice(section.contentStart, section.end).map(parseChordLine);
  return lines
    .filter(isEditable)
    .map(line => line.lyrics.trimEnd())
    .join('\n');
}

function isUnchanged(source: ChordLine, target: ChordLine): boolean {
  return source.lyrics.trimEnd() === formatChordLine(target).trimEnd();
}

/** Gives `targets` the chords of `sources`. Returns the target of each source that remains. */
function matchLines(
  sources: ChordLine[],
  targets: ChordLine[],
  language: ChartLanguage,
): Map<ChordLine, ChordLine> {
  const orderedPairs = alignSequences(sources, targets, (source, target) =>
    isUnchanged(source, target) ? source.lyrics.length + 1 : 0,
  );
  const pairs = new Map(orderedPairs);
  const pairedTargets = new Set(pairs.values());
  for (const source of sources.filter(line => !pairs.has(line))) {
    const movedLine = targets.find(line => !pairedTargets.has(line) && isUnchanged(source, line));
    if (!movedLine) continue;
    pairs.set(source, movedLine);
    pairedTargets.add(movedLine);
  }
  pairs.forEach((target, source) => Object.assign(target, source));

  // The edited lines between two unchanged lines are compared with each other only.
  let sourceStart = 0;
  let targetStart = 0;
  for (const pair of [...orderedPairs, null]) {
    const sourceEnd = pair ? sources.indexOf(pair[0]) : sources.length;
    const targetEnd = pair ? targets.indexOf(pair[1]) : targets.length;
    transferChords(
      sources.slice(sourceStart, sourceEnd).filter(line => !pairs.has(line)),
      targets
        .slice(targetStart, targetEnd)
        .filter(line => !pairedTargets.has(line) && isEditable(line)),
      language,
    ).forEach((target, source) => pairs.set(source, target));
    sourceStart = sourceEnd + 1;
    targetStart = targetEnd + 1;
  }
  return pairs;
}

function mergeLyrics(lines: string[], lyrics: string, language: ChartLanguage): string[] {
  const sources = lines.map(parseChordLine);
  const targets = lyrics === '' ? [] : lyrics.split('\n').map(parseChordLine);
  const pairs = matchLines(sources.filter(isEditable), targets, language);

  // A kept line stays at the top of the section, or else above the lyrics that followed it.
  const firstEditableIndex = sources.findIndex(isEditable);
  const leadingLines = sources.splice(0, firstEditableIndex < 0 ? Infinity : firstEditableIndex);
  const keptLines: ChordLine[] = [];
  for (const source of sources) {
    const target = pairs.get(source);
    if (target) targets.splice(targets.indexOf(target), 0, ...keptLines.splice(0));
    else if (!isEditable(source)) keptLines.push(source);
  }
  return [...leadingLines, ...targets, ...keptLines].map(formatChordLine);
}

/** Replaces the text that `getSectionLyrics` returned. Chords stay on their syllables. */
export function setSectionLyrics(
  body: string,
  sectionIndex: number,
  lyrics: string,
  language: ChartLanguage,
): string {
  const previousLyrics = getSectionLyrics(body, sectionIndex);
  // Trailing blank lines exist only above a kept line, and typing neither adds nor removes them.
  const nextLyrics = lyrics.trimEnd() + previousLyrics.slice(previousLyrics.trimEnd().length);
  if (nextLyrics === previousLyrics) return body;
  return editSection(body, sectionIndex, (lines, { contentStart, end }) => {
    const mergedLines = mergeLyrics(lines.slice(contentStart, end), nextLyrics, language);
    lines.splice(contentStart, end - contentStart, ...mergedLines);
  });
}
