export type * from './device';
export type * from './fileSystem';
export type * from './localNetwork';
export type * from './notificationScheduler';
export type * from './platform';
export type * from './tokenStore';
export * from './PlatformContext';
