import { limits } from '../../../api';
import {
  convertChordLines,
  detectTonality,
  hasSectionTag,
  importChart,
  type ImportedSong,
  type ImportOptions,
} from '../../../chart';
import { DEFAULT_TIME_SIGNATURE, type SongFormValues } from './songForm';
import { applyTextEdit, type TextEdit } from './textEdits';

export interface PasteResult {
  values: SongFormValues;
  cursorIndex: number;
}

/** Derives from the body whichever of key and notation nobody has stated. */
export function suggestTonality(values: SongFormValues, options: ImportOptions): SongFormValues {
  const { body, keySource, notationSource } = values;
  if (keySource !== 'chords' && notationSource !== 'chords') return values;

  const stated = notationSource === 'chords' ? {} : { notation: values.notation };
  const { key, notation } = detectTonality(body, options.defaultNotation, stated);
  return { ...values, notation, key: keySource === 'chords' ? key : values.key };
}

function fillEmptyFields(values: SongFormValues, song: ImportedSong): SongFormValues {
  const hasDefaultTime = values.timeSignature === DEFAULT_TIME_SIGNATURE;
  return {
    ...values,
    title: values.title || (song.title ?? ''),
    author: values.author || (song.author ?? ''),
    bpm: values.bpm || String(song.bpm ?? ''),
    timeSignature: (hasDefaultTime && song.timeSignature) || values.timeSignature,
  };
}

/** A value of `song` that its chords do not imply was stated by the chart. */
function applyChartTonality(
  values: SongFormValues,
  song: ImportedSong,
  options: ImportOptions,
): SongFormValues {
  const implied = detectTonality(song.body, options.defaultNotation);
  const nextValues = { ...values };
  if (values.keySource !== 'user') {
    nextValues.key = song.key;
    nextValues.keySource = song.key === implied.key ? 'chords' : 'chart';
  }
  if (values.notationSource !== 'user') {
    nextValues.notation = song.notation;
    nextValues.notationSource = song.notation === implied.notation ? 'chords' : 'chart';
  }
  // The user's notation can give the chords another key than import found.
  return suggestTonality(nextValues, options);
}

/** Applies `paste` to the body in the stored format. Text over the size limit stays as pasted. */
export function convertPaste(
  values: SongFormValues,
  paste: TextEdit,
  options: ImportOptions,
): PasteResult {
  const { start, end, text } = paste;
  const precedingText = values.body.slice(0, start);
  const isMultiline = /[\r\n]/.test(text.trim());
  const isInsideLine = !isMultiline && /[^\n]$/.test(precedingText);
  if (isInsideLine || text.length > limits.bodyLength) {
    const body = precedingText + text + values.body.slice(end);
    return { values: { ...values, body }, cursorIndex: start + text.length };
  }

  // One line may come from dictation or a keyboard suggestion, which a new tag would interrupt.
  const isInsideSection = !isMultiline || hasSectionTag(precedingText);
  const song = importChart(text, { ...options, isInsideSection, knownFields: values });
  const leadingBreak = start > 0 && /^[\r\n]/.test(text) ? '\n' : '';
  const trailingSpace = text.slice(text.trimEnd().length).replaceAll('\r', '');
  const convertedText = leadingBreak + song.body.trim() + trailingSpace;
  const { body, cursorIndex } = applyTextEdit(values.body, { start, end, text: convertedText });

  const filledValues = fillEmptyFields({ ...values, body }, song);
  const isWholeChart = body.trim() === song.body.trim();
  if (isWholeChart) return { values: applyChartTonality(filledValues, song, options), cursorIndex };
  return { values: suggestTonality(filledValues, options), cursorIndex };
}

/** Imports a body without a section tag, or only the chord lines of one with a tag. */
export function convertForSave(values: SongFormValues, options: ImportOptions): SongFormValues {
  if (values.body.length > limits.bodyLength) return values;
  if (hasSectionTag(values.body)) {
    return suggestTonality({ ...values, body: convertChordLines(values.body) }, options);
  }

  const song = importChart(values.body, { ...options, knownFields: values });
  return applyChartTonality(fillEmptyFields({ ...values, body: song.body }, song), song, options);
}
