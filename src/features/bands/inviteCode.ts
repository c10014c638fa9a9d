import type { TFunction } from 'i18next';
import { z } from 'zod';

const INVITE_CODE_LENGTH = 8;

/** Splits the code into two groups that are easy to read aloud. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

export function createInviteCodeSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/[\s.-]/g, '').toUpperCase())
    .length(INVITE_CODE_LENGTH, t('bands.inviteCodeLength', { length: INVITE_CODE_LENGTH }));
}
