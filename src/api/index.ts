export * from './apiClient';
export * from './ApiError';
export * from './limits';
export * from './nameSchema';
export * from './transport';
export type * from './types';
