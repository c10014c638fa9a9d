import { AxiosError, isAxiosError } from 'axios';

import { AppError } from '../i18n';
import type { Schemas } from './types';

type ApiErrorCode = Schemas['ErrorCode'] | 'network_error' | 'timeout';

export class ApiError extends AppError {
  /** The HTTP status, or null if the Kvinta server did not answer. */
  readonly status: number | null;

  constructor(code: ApiErrorCode, status: number | null, message: string) {
    super(code, message);
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<{ code?: Schemas['ErrorCode']; message: string } | null>(error)) {
    return error;
  }
  const { response } = error;
  // A response without a code comes from a proxy or a Wi-Fi sign-in page, whatever its status.
  if (typeof response?.data?.code === 'string') {
    return new ApiError(response.data.code, response.status, response.data.message);
  }
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return new ApiError(isTimeout ? 'timeout' : 'network_error', null, error.message);
}
