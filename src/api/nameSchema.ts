import type { TFunction } from 'i18next';
import { z } from 'zod';

import { limits } from './limits';

/** The rule for every title and name. Pasted line breaks and control characters become spaces. */
export function createNameSchema(
  t: TFunction,
  requiredMessage: string = t('common.nameRequired'),
): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' '))
    .trim()
    .normalize()
    .min(1, requiredMessage)
    .max(limits.nameLength, t('common.tooLong', { limit: limits.nameLength }));
}
