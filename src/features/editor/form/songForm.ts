import type { UseFormReturn } from 'react-hook-form';

import type { Song } from '../../../api';
import { DEFAULT_KEY, type Notation } from '../../../chart';
import type { SongContent } from '../../songs';

/** `chords` is a suggestion, `chart` was stated by pasted text, and `user` is never overwritten. */
export type ValueSource = 'chords' | 'chart' | 'user';

export interface SongFormValues extends Omit<SongContent, 'bpm'> {
  bpm: string;
  keySource: ValueSource;
  notationSource: ValueSource;
}

export type SongForm = UseFormReturn<SongFormValues, unknown, SongContent>;

export const DEFAULT_TIME_SIGNATURE = '4/4';
export const DETAILS_TEXT_FIELDS = ['author', 'bpm'] as const;

const CONTENT_FIELDS = [
  'title',
  'author',
  'key',
  'bpm',
  'timeSignature',
  'notation',
  'body',
] as const;

export function createFormValues(song: Song | null, defaultNotation: Notation): SongFormValues {
  const source = song ? 'user' : 'chords';
  return {
    title: song?.title ?? '',
    author: song?.author ?? '',
    key: song?.key ?? DEFAULT_KEY,
    bpm: String(song?.bpm ?? ''),
    timeSignature: song?.timeSignature ?? DEFAULT_TIME_SIGNATURE,
    notation: song?.notation ?? defaultNotation,
    body: song?.body ?? '',
    keySource: source,
    notationSource: source,
  };
}

export function hasContentChanges(values: SongFormValues, baseValues: SongFormValues): boolean {
  return CONTENT_FIELDS.some(name => values[name] !== baseValues[name]);
}

export function getFieldNames(values: Partial<SongFormValues>): (keyof SongFormValues)[] {
  return Object.keys(values) as (keyof SongFormValues)[];
}

/** Sets and validates the fields of `changes` that differ from the form's values. */
export function updateFormValues(form: SongForm, changes: Partial<SongFormValues>): void {
  for (const name of getFieldNames(changes)) {
    const value = changes[name];
    if (value === undefined || value === form.getValues(name)) continue;
    form.setValue(name, value, { shouldValidate: true });
  }
}
