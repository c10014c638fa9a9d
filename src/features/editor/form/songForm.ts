import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createNameSchema, limits, type Song } from '../../../api';
import {
  DEFAULT_KEY,
  getLyricLines,
  hasSectionTag,
  type Notation,
  parseDirective,
} from '../../../chart';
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

function isValidBpm(text: string): boolean {
  if (text === '') return true;
  return /^\d+$/.test(text) && Number(text) >= limits.minBpm && Number(text) <= limits.maxBpm;
}

/** Lyrics without a tag count, because saving imports them as a verse. */
function hasSection(body: string): boolean {
  return hasSectionTag(body) || getLyricLines(body).length > 0;
}

function hasValidSectionNames(body: string): boolean {
  return body.split('\n').every(line => {
    const directive = parseDirective(line);
    return directive?.name !== 'section' || directive.value.length <= limits.nameLength;
  });
}

export function createSongSchema(t: TFunction): z.ZodType<SongContent, SongFormValues> {
  const nameLimit = { limit: limits.nameLength };
  const source = z.enum(['chords', 'chart', 'user']);
  return z
    .object({
      title: createNameSchema(t, t('editor.errors.titleRequired')),
      author: z.string().trim().normalize().max(limits.nameLength, t('common.tooLong', nameLimit)),
      key: z.string(),
      bpm: z
        .string()
        .trim()
        .refine(isValidBpm, t('editor.errors.bpmRange', { min: limits.minBpm, max: limits.maxBpm }))
        .transform(text => (text === '' ? null : Number(text))),
      timeSignature: z.string(),
      notation: z.enum(['english', 'german']),
      body: z
        .string()
        .max(limits.bodyLength, t('editor.errors.bodyTooLong', { limit: limits.bodyLength }))
        .refine(hasSection, t('editor.errors.sectionRequired'))
        .refine(hasValidSectionNames, t('editor.errors.sectionNameTooLong', nameLimit)),
      keySource: source,
      notationSource: source,
    })
    .transform(({ keySource, notationSource, ...content }) => content);
}
