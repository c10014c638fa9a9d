import type { TFunction } from 'i18next';
import { z } from 'zod';

import { limits } from '../../api';

const RESET_CODE_LENGTH = 8;

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .pipe(z.email(t('auth.emailInvalid')));
}

export function createNewPasswordSchema(t: TFunction): z.ZodString {
  const { minPasswordLength, maxPasswordLength } = limits;
  return z
    .string()
    .min(minPasswordLength, t('auth.passwordTooShort', { limit: minPasswordLength }))
    .max(maxPasswordLength, t('common.tooLong', { limit: maxPasswordLength }));
}

export function createResetCodeSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/\D/g, ''))
    .length(RESET_CODE_LENGTH, t('auth.reset.codeInvalid', { length: RESET_CODE_LENGTH }));
}
