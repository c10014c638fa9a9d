import type { TFunction } from 'i18next';
import { z } from 'zod';

import { limits } from './limits';

/** The rule for every title and name. */
export function createNameSchema(
  t: TFunction,
  requiredMessage: string = t('common.nameRequired'),
): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .min(1, requiredMessage)
    .max(limits.nameLength, t('common.tooLong', { limit: limits.nameLength }));
}
