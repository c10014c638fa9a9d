import type { TFunction } from 'i18next';

import type { resources } from './resources';

export type AppErrorCode = keyof (typeof resources)['en']['translation']['errors'];

/** A failure that has a translated explanation. `message` is for developers. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Anything but an AppError is a defect, which the generic message alone would hide. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof AppError)) {
    console.error(error);
  }
}

export function translateErrorCode(t: TFunction, code: AppErrorCode): string {
  // A newer server may send a code that this release has no translation for.
  return t([`errors.${code}`, 'errors.unknown']);
}

export function translateError(t: TFunction, error: unknown): string {
  return translateErrorCode(t, error instanceof AppError ? error.code : 'unknown');
}
