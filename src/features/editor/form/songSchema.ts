import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createNameSchema, limits } from '../../../api';
import { getLyricLines, hasSectionTag, parseDirective } from '../../../chart';
import type { SongContent } from '../../songs';
import type { SongFormValues } from './songForm';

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
